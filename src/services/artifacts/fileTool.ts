import { ARTIFACT_KINDS, type ArtifactKind, type ArtifactWithContent } from '@/types/artifact';
import type { ToolDefinition } from '@/types/reply';

import { hasJsonContent } from './storedContent';

export const FILE_TOOL: ToolDefinition = {
  name: 'create_file',
  description: 'Creates a file that the user can open and share.',
  parameters: {
    type: 'object',
    properties: {
      kind: { type: 'string', enum: [...ARTIFACT_KINDS] },
      fileName: { type: 'string' },
      // Without `type`, a grammar-constrained model may write either an object or a string.
      content: { description: 'Text or an object, by kind' },
    },
    required: ['kind', 'fileName', 'content'],
  },
};

const MEDIA_FORMAT = 'a detailed prompt';

/** The `content` of each kind, as the system prompt and validation messages describe it. */
export const CONTENT_FORMATS: Record<ArtifactKind, string> = {
  csv: 'comma-separated text with a header row',
  xlsx: '{"sheets":[{"name":"","rows":[["Item","Cost"],["Rent",900],["Total","=SUM(B2:B2)"]],"formats":["","$#,##0"]}]}',
  docx: '{"title":"","blocks":[{"type":"heading|paragraph","text":""},{"type":"bullets|numbered","items":[""]},{"type":"table","rows":[[""]]}]}',
  pptx: '{"title":"","slides":[{"title":"","bullets":[""],"table":[[""]],"chart":{"type":"bar|line|pie","labels":[""],"series":[{"name":"","values":[1]}]},"notes":""}]} (bullets, table, chart, notes are optional)',
  pdf: 'HTML without CSS, scripts or images',
  image: MEDIA_FORMAT,
  audio: 'the words to speak, or a prompt for music',
  video: MEDIA_FORMAT,
};

const ROUTING_RULE =
  'Call create_file only when the user asks for a file, image, audio or video; otherwise answer in text. To change a file, call it again with the same fileName and the full new content. content by kind:';

const TEXT_CALL_FORM =
  'To call it, write exactly:\n<tool_call>{"name":"create_file","arguments":{"kind":"","fileName":"","content":...}}</tool_call>';

/** Returns the system prompt's section on files. A model without tools is taught the call's text form. */
export function getFileInstructions(supportsTools: boolean): string {
  const formats = ARTIFACT_KINDS.map((kind) => `${kind}: ${CONTENT_FORMATS[kind]}`);
  return [ROUTING_RULE, ...formats, ...(supportsTools ? [] : [TEXT_CALL_FORM])].join('\n');
}

/** Returns the JSON arguments of the call that makes `artifact`, for the history of later prompts. */
export function formatFileArguments(
  artifact: Pick<ArtifactWithContent, 'kind' | 'fileName' | 'content'>,
): string {
  const { kind, fileName, content } = artifact;
  const contentJson = hasJsonContent(kind) ? content : JSON.stringify(content);
  return `{"kind":"${kind}","fileName":${JSON.stringify(fileName)},"content":${contentJson}}`;
}
