import { FILE_TOOL, formatFileArguments, getFileInstructions } from '@/services/artifacts/fileTool';
import { parseFileCall } from '@/services/artifacts/parseFileCall';
import { formatStoredContent } from '@/services/artifacts/storedContent';
import { DOCUMENT_KINDS } from '@/types/artifact';

import { createCall } from './support/renderContent';
import { SAMPLE_CONTENT } from './support/sampleContent';

test.each([true, false])(
  'the tool and its instructions stay under 2,000 characters when supportsTools is %s',
  (supportsTools) => {
    const text = getFileInstructions(supportsTools) + JSON.stringify(FILE_TOOL);
    expect(text.length).toBeLessThan(2000);
  },
);

test('describes the text form to a model without tools', () => {
  expect(getFileInstructions(false)).toContain('<tool_call>');
});

test('does not describe the text form to a model with tools', () => {
  expect(getFileInstructions(true)).not.toContain('<tool_call>');
});

test.each(DOCUMENT_KINDS)('replays a stored %s file as a call with equal content', (kind) => {
  const call = createCall(kind, SAMPLE_CONTENT[kind]);
  const replayedArguments = formatFileArguments({ ...call, content: formatStoredContent(call) });
  expect(parseFileCall(replayedArguments)).toEqual({ isValid: true, call });
});
