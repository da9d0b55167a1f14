import { randomUUID } from 'node:crypto';

import { buildPrompt } from '@/services/chat/prompt/buildPrompt';
import { createMediaRequest } from '@/services/chat/reply/createMediaRequest';
import { ReplyGeneration, type GenerationRequest } from '@/services/chat/reply/ReplyGeneration';
import { getPromptedMediaKind } from '@/services/models/getPromptedMediaKind';

import { CliError } from './CliError';
import type { ChatSession } from './createChatSession';
import { createJsonPrinter, createTextPrinter, type ReplyResult } from './createReplyPrinter';
import { saveDocument, saveMedia, type SavedFile } from './saveFile';
import { writeNotice } from './terminal';

const PRINT_INTERVAL_MS = 30;

async function buildRequest(session: ChatSession, text: string): Promise<GenerationRequest> {
  const { conversationId, model } = session;
  const kind = getPromptedMediaKind(model);
  if (kind) return createMediaRequest(conversationId, model, { kind, prompt: text });

  const history = [...session.history, { role: 'user', text } as const];
  const { messages, tools, omittedMessageCount } = await buildPrompt({ model, history });
  if (omittedMessageCount > 0) {
    writeNotice(`The first ${omittedMessageCount} messages no longer fit the model’s context.`);
  }
  return { conversationId, model, messages, tools };
}

/** Answers one message, prints the reply and adds both to the history. Ctrl-C stops the reply. */
export async function runTurn(session: ChatSession, text: string): Promise<void> {
  const { model, provider, outputDirectory } = session;
  const printer = session.options.json ? createJsonPrinter() : createTextPrinter();
  const controller = new AbortController();
  const files: SavedFile[] = [];
  let printTimer: NodeJS.Timeout | undefined;
  let status: ReplyResult['status'] = 'error';

  const generation = new ReplyGeneration(await buildRequest(session, text), {
    provider,
    signal: controller.signal,
    createUuid: randomUUID,
    onChange: () => (printTimer ??= setTimeout(printProgress, PRINT_INTERVAL_MS)),
    // Only a video has a job, and the server makes none.
    onMediaJob: async () => {},
    saveDocument: async (call) => void files.push(await saveDocument(outputDirectory, call)),
    saveMedia: async (media) => void files.push(await saveMedia(outputDirectory, media)),
  });

  function printProgress(): void {
    printTimer = undefined;
    printer.printProgress(generation.getSnapshot());
  }

  const stopReply = (): void => controller.abort();
  process.once('SIGINT', stopReply);
  try {
    await generation.generateReply();
    status = controller.signal.aborted ? 'stopped' : 'done';
  } finally {
    process.off('SIGINT', stopReply);
    clearTimeout(printTimer);
    const snapshot = generation.getSnapshot();
    printer.printResult({ modelId: model.id, status, snapshot, files });
    if (snapshot.droppedTurnCount > 0) {
      writeNotice('The chat was too long for the model, so its older messages were left out.');
    }
    if (snapshot.text !== '' || files.length > 0) {
      session.history.push(
        { role: 'user', text },
        { role: 'assistant', text: snapshot.text, files },
      );
    }
  }
  if (status === 'stopped') throw new CliError('interrupted', 'Stopped.');
}
