import ISO6391 from 'iso-639-1';

import { getFileInstructions } from '@/services/artifacts/fileTool';
import { getBaseLanguage } from '@/services/voice/voices';

export interface SystemPromptInput {
  supportsTools: boolean;
  presetPrompt?: string;
  /** A BCP 47 tag. */
  spokenLanguage?: string;
}

const DEFAULT_PROMPT = 'You are a helpful assistant in the Satchel app.';

function formatSpokenInstruction(language: string): string {
  const name = ISO6391.getName(getBaseLanguage(language)) || 'this language';
  return `Your reply is read aloud. Answer briefly in ${name} (${language}), in plain sentences.`;
}

/** Holds nothing that changes between turns, such as the time, so that the KV cache stays valid. */
export function buildSystemPrompt(input: SystemPromptInput): string {
  const sections = [input.presetPrompt ?? DEFAULT_PROMPT, getFileInstructions(input.supportsTools)];
  if (input.spokenLanguage) sections.push(formatSpokenInstruction(input.spokenLanguage));
  return sections.join('\n\n');
}
