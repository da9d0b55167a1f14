export interface WindowSearch {
  turnCount: number;
  /** The first turn of the previous prompt. */
  previousFirstTurn: number;
  maxTokenCount: number;
  /** Returns the length of the prompt that starts at a turn. The last turn alone must fit. */
  countTokensFrom(turnIndex: number): Promise<number>;
}

/** The share of the room for earlier turns that stays in use after trimming. */
const RETAINED_SHARE = 0.5;

/**
 * Returns the index of the oldest turn to send. Dropping a turn invalidates the model's KV cache, so
 * the start stays fixed while the prompt fits, and then advances in one large step.
 */
export async function findFirstTurn(search: WindowSearch): Promise<number> {
  const { maxTokenCount, countTokensFrom } = search;
  const lastTurn = search.turnCount - 1;

  for (const candidate of new Set([0, Math.min(search.previousFirstTurn, lastTurn)])) {
    if ((await countTokensFrom(candidate)) <= maxTokenCount) return candidate;
  }
  if ((await countTokensFrom(lastTurn - 1)) > maxTokenCount) return lastTurn;

  const minTokenCount = await countTokensFrom(lastTurn);
  const targetTokenCount = minTokenCount + (maxTokenCount - minTokenCount) * RETAINED_SHARE;
  // The previous turn stays even above the target, because a follow-up usually refers to it.
  let low = 0;
  let high = lastTurn - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((await countTokensFrom(middle)) <= targetTokenCount) high = middle;
    else low = middle + 1;
  }
  return low;
}
