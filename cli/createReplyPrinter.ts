import type { ReplyPhase } from '@/services/chat/ChatService';
import type { GenerationSnapshot } from '@/services/chat/reply/ReplyGeneration';

import type { SavedFile } from './saveFile';
import { writeJson, writeNotice, writeOutput } from './terminal';

const NOTICE_BY_PHASE: Partial<Record<ReplyPhase, string>> = {
  reasoning: 'Thinking…',
  creatingFile: 'Making a file…',
  makingMedia: 'Making a file…',
};

export interface ReplyResult {
  modelId: string;
  status: 'done' | 'stopped' | 'error';
  snapshot: GenerationSnapshot;
  files: SavedFile[];
}

export interface ReplyPrinter {
  printProgress(snapshot: GenerationSnapshot): void;
  /** Runs for every outcome, so that partial text and finished files are never withheld. */
  printResult(result: ReplyResult): void;
}

/** Streams the answer to stdout, followed by the path of each file. Reasoning is not printed. */
export function createTextPrinter(): ReplyPrinter {
  let printedText = '';
  let printedNotice: string | undefined;
  let isLineOpen = false;

  function endLine(): void {
    if (isLineOpen) writeOutput('\n');
    isLineOpen = false;
  }

  function printText(snapshot: GenerationSnapshot): void {
    const text = snapshot.text.trim();
    // A lone `</think>` turns printed text into reasoning, and the answer starts again.
    if (!text.startsWith(printedText)) {
      endLine();
      printedText = '';
    }
    if (text === printedText) return;
    writeOutput(text.slice(printedText.length));
    printedText = text;
    isLineOpen = true;
  }

  return {
    printProgress(snapshot) {
      printText(snapshot);
      const notice = NOTICE_BY_PHASE[snapshot.phase];
      if (!process.stderr.isTTY || !notice || notice === printedNotice) return;
      if (process.stdout.isTTY) endLine();
      writeNotice(notice);
      printedNotice = notice;
    },
    printResult({ snapshot, files }) {
      printText(snapshot);
      endLine();
      for (const file of files) writeOutput(`${file.path}\n`);
      if (snapshot.finishReason === 'length') writeNotice('The answer reached its length limit.');
    },
  };
}

export function createJsonPrinter(): ReplyPrinter {
  return {
    printProgress() {},
    printResult({ modelId, status, snapshot, files }) {
      writeJson({
        status,
        modelId,
        text: snapshot.text,
        reasoning: snapshot.reasoning,
        files: files.map(({ kind, path }) => ({ kind, path })),
        finishReason: snapshot.finishReason,
        outputTokens: snapshot.usage.reduce((total, usage) => total + usage.outputTokens, 0),
      });
    },
  };
}
