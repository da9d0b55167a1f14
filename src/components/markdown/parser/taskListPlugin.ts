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

/** Moves a list item's `[ ]` or `[x]` into its `task` attribute, as `open` or `done`. */
export function applyTaskListPlugin(markdownIt: MarkdownIt): void {
  markdownIt.core.ruler.before('inline', 'task_list', markTaskItems);
}
