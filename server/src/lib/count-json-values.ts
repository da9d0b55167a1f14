/**
 * Counts the nested values of JSON `text` without building them. An empty array or object counts as
 * holding one value.
 */
export function countJsonValues(text: string): number {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === ',' || character === '[' || character === '{')) {
      valueCount++;
    }
  }
  return valueCount;
}
