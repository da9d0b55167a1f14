import { getFileInstructions } from '@/services/artifacts/fileTool';

export interface SystemPromptInput {
  supportsTools: boolean;
  presetPrompt?: string;
  /** A BCP 47 tag. */
  spokenLanguage?: string;
}

const DEFAULT_PROMPT = 'You are a helpful assistant in the Satchel app.';

function formatSpokenInstruction(language: string): string {
  return `Your reply is read aloud. Answer briefly, in plain sentences, in the language ${language}.`;
}

/** Holds nothing that changes between turns, such as the time, so that the KV cache stays valid. */
export function buildSystemPrompt(input: SystemPromptInput): string {
  const sections = [input.presetPrompt ?? DEFAULT_PROMPT, getFileInstructions(input.supportsTools)];
  if (input.spokenLanguage) sections.push(formatSpokenInstruction(input.spokenLanguage));
  return sections.join('\n\n');
}
