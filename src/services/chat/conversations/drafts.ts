import { z } from 'zod';

import type { KeyValueStore } from '@/adapters/KeyValueStore';
import { tryParseJson } from '@/api/parseJson';

import type { DraftEdit } from '../ConversationService';

const DRAFT_PREFIX = 'draft.';
const EDIT_PREFIX = 'draftEdit.';

const draftEditSchema = z.object({ messageId: z.string(), text: z.string() });

function getDraftKey(conversationId: string): string {
  return DRAFT_PREFIX + conversationId;
}

function getEditKey(conversationId: string): string {
  return EDIT_PREFIX + conversationId;
}

/** Returns the keys of every conversation's draft and edit. */
export function listDraftKeys(keyValue: KeyValueStore): string[] {
  return keyValue
    .listKeys()
    .filter((key) => key.startsWith(DRAFT_PREFIX) || key.startsWith(EDIT_PREFIX));
}

export function readDraft(keyValue: KeyValueStore, conversationId: string): string {
  return keyValue.getItem(getDraftKey(conversationId)) ?? '';
}

export function writeDraft(keyValue: KeyValueStore, conversationId: string, text: string): void {
  if (text === '') keyValue.removeItem(getDraftKey(conversationId));
  else keyValue.setItem(getDraftKey(conversationId), text);
}

export function readDraftEdit(keyValue: KeyValueStore, conversationId: string): DraftEdit | null {
  const json = keyValue.getItem(getEditKey(conversationId));
  return json === null ? null : tryParseJson(draftEditSchema, json);
}

export function writeDraftEdit(
  keyValue: KeyValueStore,
  conversationId: string,
  edit: DraftEdit | null,
): void {
  if (edit === null) keyValue.removeItem(getEditKey(conversationId));
  else keyValue.setItem(getEditKey(conversationId), JSON.stringify(edit));
}
