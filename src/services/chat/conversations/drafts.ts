import type { KeyValueStore } from '@/adapters/KeyValueStore';

function getDraftKey(conversationId: string): string {
  return `draft.${conversationId}`;
}

export function readDraft(keyValue: KeyValueStore, conversationId: string): string {
  return keyValue.getItem(getDraftKey(conversationId)) ?? '';
}

export function writeDraft(keyValue: KeyValueStore, conversationId: string, text: string): void {
  if (text === '') keyValue.removeItem(getDraftKey(conversationId));
  else keyValue.setItem(getDraftKey(conversationId), text);
}
