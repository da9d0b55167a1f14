import { eq, sql } from 'drizzle-orm';

import type { Preset } from '@/types/conversation';

import type { Session } from './Database';
import { conversations } from './schema/conversations';
import { presets } from './schema/presets';

export async function selectPresets(session: Session): Promise<Preset[]> {
  const { id, name, systemPrompt } = presets;
  return session
    .select({ id, name, systemPrompt })
    .from(presets)
    .orderBy(presets.createdAt, sql`rowid`);
}

/** Keeps an existing preset of the same id. */
export async function insertPreset(session: Session, preset: Preset): Promise<void> {
  await session
    .insert(presets)
    .values({ ...preset, createdAt: Date.now() })
    .onConflictDoNothing();
}

export async function updatePresetRow(session: Session, { id, ...fields }: Preset): Promise<void> {
  await session.update(presets).set(fields).where(eq(presets.id, id));
}

export async function deletePresetRow(session: Session, presetId: string): Promise<void> {
  await session.delete(presets).where(eq(presets.id, presetId));
  await session
    .update(conversations)
    .set({ presetId: null })
    .where(eq(conversations.presetId, presetId));
}
