import { CALL_END_TAG } from './markers';

/** Finds the end of one call that a model writes as text: its JSON value, or else the closing tag. */
export class TextCallScanner {
  /** The call so far, including any text before its JSON. */
  source = '';
  isComplete = false;

  private depth = 0;
  private isInString = false;
  private isEscaped = false;

  /** Takes the characters of `text` that belong to the call, and returns their count. */
  consumeText(text: string): number {
    let index = 0;
    while (index < text.length && !this.isComplete) {
      if (!this.isInString && text[index] === '<') {
        const head = text.slice(index, index + CALL_END_TAG.length);
        this.isComplete = head === CALL_END_TAG;
        if (CALL_END_TAG.startsWith(head)) break;
      }
      this.scanCharacter(text.charAt(index));
      index += 1;
    }
    this.source += text.slice(0, index);
    return index;
  }

  private scanCharacter(character: string): void {
    if (this.isInString) {
      this.isInString = this.isEscaped || character !== '"';
      this.isEscaped = !this.isEscaped && character === '\\';
    } else if (character === '{' || character === '[') {
      this.depth += 1;
    } else if (this.depth > 0 && character === '"') {
      this.isInString = true;
    } else if (this.depth > 0 && (character === '}' || character === ']')) {
      this.depth -= 1;
      this.isComplete = this.depth === 0;
    }
  }
}
