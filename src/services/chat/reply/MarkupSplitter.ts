import { CODE_FENCE, matchMarker, type Marker } from './markers';
import { TextCallScanner } from './TextCallScanner';

export type OutputKind = 'text' | 'reasoning' | 'call';

type Mode =
  | { type: 'prose' }
  | { type: 'reasoning' }
  | { type: 'inlineCode'; delimiter: string }
  | { type: 'codeBlock'; delimiter: string }
  | { type: 'call'; scanner: TextCallScanner };

/** The characters at which each mode may change. */
const BOUNDARY_PATTERNS = {
  prose: /[<{[`~]/,
  reasoning: /</,
  inlineCode: /[`\n]/,
  codeBlock: /[`~]/,
};

/**
 * Splits a model's streamed text into answer, reasoning and file calls, with the same result for
 * any chunking. Text that may still become markup is withheld. Markup inside code stays text.
 */
export class MarkupSplitter {
  text = '';
  reasoning = '';
  readonly calls: TextCallScanner[] = [];
  hasMarkup = false;
  /** What the model wrote last, ignoring whitespace. */
  outputKind: OutputKind | null = null;

  private pending = '';
  private mode: Mode = { type: 'prose' };
  private isAtLineStart = true;
  private isInCallFence = false;
  private hasEnded = false;

  pushChunk(chunk: string): void {
    this.pending += chunk;
    while (this.pending !== '' && this.consumeNext());
  }

  /** Releases the withheld text. */
  endInput(): void {
    this.hasEnded = true;
    this.pushChunk('');
  }

  /** Returns false when the pending text needs more input. */
  private consumeNext(): boolean {
    const { mode } = this;
    if (mode.type === 'call') return this.consumeCall(mode.scanner);

    const boundaryIndex = this.pending.search(BOUNDARY_PATTERNS[mode.type]);
    if (boundaryIndex !== 0) {
      this.emitText(boundaryIndex === -1 ? this.pending.length : boundaryIndex);
      return true;
    }
    if (mode.type === 'prose') return this.consumeProseBoundary();
    if (mode.type === 'reasoning') return this.consumeReasoningBoundary();
    return this.consumeCodeBoundary(mode);
  }

  private consumeCall(scanner: TextCallScanner): boolean {
    this.pending = this.pending.slice(scanner.consumeText(this.pending));
    if (!scanner.isComplete) return false;
    this.isInCallFence ||= scanner.source.trimStart().startsWith(CODE_FENCE);
    this.mode = { type: 'prose' };
    return true;
  }

  private consumeProseBoundary(): boolean {
    if (this.isInCallFence && this.pending.startsWith(CODE_FENCE)) {
      this.isInCallFence = false;
      this.pending = this.pending.slice(CODE_FENCE.length);
      return true;
    }
    const match = matchMarker(this.pending);
    if (match?.type === 'partial' && !this.hasEnded) return false;
    if (match && match.type !== 'partial') {
      this.applyMarker(match);
      return true;
    }
    const delimiter = this.readDelimiter();
    if (delimiter === null) return false;
    if (this.isAtLineStart && delimiter.length >= CODE_FENCE.length) {
      this.mode = { type: 'codeBlock', delimiter };
    } else if (delimiter.startsWith('`')) {
      this.mode = { type: 'inlineCode', delimiter };
    }
    this.emitText(delimiter.length);
    return true;
  }

  private consumeReasoningBoundary(): boolean {
    const match = matchMarker(this.pending);
    if (match?.type === 'partial' && !this.hasEnded) return false;
    if (match?.type === 'reasoningStart' || match?.type === 'reasoningEnd') this.applyMarker(match);
    else this.emitText(1);
    return true;
  }

  private consumeCodeBoundary(mode: Extract<Mode, { delimiter: string }>): boolean {
    const delimiter = this.readDelimiter();
    if (delimiter === null) return false;
    const isClosing =
      mode.type === 'inlineCode'
        ? delimiter === mode.delimiter || delimiter === '\n'
        : this.isAtLineStart && delimiter.startsWith(mode.delimiter);
    if (isClosing) this.mode = { type: 'prose' };
    this.emitText(delimiter.length);
    return true;
  }

  /** Returns the leading run of backticks or tildes, or else one character. Null while a run may grow. */
  private readDelimiter(): string | null {
    const run = /^(?:`+|~+)/.exec(this.pending)?.[0];
    if (run === undefined) return this.pending.charAt(0);
    return run.length === this.pending.length && !this.hasEnded ? null : run;
  }

  private applyMarker(marker: Marker): void {
    this.pending = this.pending.slice(marker.length);
    if (marker.type === 'reasoningStart') {
      this.mode = { type: 'reasoning' };
    } else if (marker.type === 'reasoningEnd') {
      // Some chat templates put the opening tag in the prompt, so the reply starts inside it.
      if (!this.hasMarkup) [this.reasoning, this.text] = [this.text, ''];
      this.mode = { type: 'prose' };
    } else if (marker.type === 'callStart') {
      const scanner = new TextCallScanner();
      this.calls.push(scanner);
      this.isInCallFence ||= marker.isFenced;
      this.mode = { type: 'call', scanner };
      this.outputKind = 'call';
    }
    this.hasMarkup = true;
    this.isAtLineStart = true;
  }

  /** Moves `length` pending characters to the answer or to the reasoning. */
  private emitText(length: number): void {
    const chunk = this.pending.slice(0, length);
    this.pending = this.pending.slice(length);

    const kind = this.mode.type === 'reasoning' ? 'reasoning' : 'text';
    this[kind] += chunk;
    if (chunk.trim() !== '') this.outputKind = kind;

    const lineIndex = chunk.lastIndexOf('\n') + 1;
    // A fence may follow the indentation of a list or the marks of a quote.
    const isIndentation = /^[\s>]*$/.test(chunk.slice(lineIndex));
    this.isAtLineStart = isIndentation && (lineIndex > 0 || this.isAtLineStart);
  }
}
