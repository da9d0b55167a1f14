import type MarkdownIt from 'markdown-it';
import type StateCore from 'markdown-it/lib/rules_core/state_core.mjs';

const TASK_MARKER_PATTERN = /^\[([ xX])\]\s+/;

function markTaskItems({ tokens }: StateCore): void {
  tokens.forEach((token, index) => {
    const inlineToken = tokens[index + 2];
    if (token.type !== 'list_item_open' || inlineToken?.type !== 'inline') return;
    const match = TASK_MARKER_PATTERN.exec(inlineToken.content);
    if (!match) return;
    token.attrSet('task', match[1] === ' ' ? 'open' : 'done');
    inlineToken.content = inlineToken.content.slice(match[0].length);
  });
}

function addItemMarkers({ tokens }: StateCore): void {
  // The next number of the open list at each nesting level, or null for a bullet list.
  const nextNumbers: (number | null)[] = [];
  for (const token of tokens) {
    const { type, level } = token;
    if (type === 'bullet_list_open') nextNumbers[level] = null;
    if (type === 'ordered_list_open') nextNumbers[level] = Number(token.attrGet('start') ?? 1);
    if (type !== 'list_item_open') continue;

    const itemNumber = nextNumbers[level - 1] ?? null;
    token.attrSet('marker', itemNumber === null ? '•' : `${itemNumber}.`);
    if (itemNumber !== null) nextNumbers[level - 1] = itemNumber + 1;
  }
}

/**
 * Gives each list item a `marker` attribute with its bullet or number, and moves its `[ ]` or `[x]`
 * into a `task` attribute, as `open` or `done`.
 */
export function applyListPlugin(markdownIt: MarkdownIt): void {
  markdownIt.core.ruler.before('inline', 'item_markers', addItemMarkers);
  markdownIt.core.ruler.before('inline', 'task_list', markTaskItems);
}
