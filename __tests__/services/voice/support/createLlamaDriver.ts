import { waitUntil } from '../../../support/waitUntil';
import type { FakeCompletion, FakeLlama } from '../../models/support/createFakeLlama';

/** Each method first waits until a completion is running. */
export interface LlamaDriver {
  /** Appends `text` to the content of the completion. */
  streamText(text: string): Promise<void>;
  /** Appends `text` to the content of the completion, and ends it. */
  finishCompletion(text: string): Promise<void>;
  failCompletion(): Promise<void>;
}

export function createLlamaDriver(llama: FakeLlama): LlamaDriver {
  const contentByCompletion = new Map<FakeCompletion, string>();

  function waitForCompletion(): Promise<FakeCompletion> {
    return waitUntil(() => llama.completions.find((completion) => !completion.isSettled));
  }

  function appendText(completion: FakeCompletion, text: string): void {
    const content = (contentByCompletion.get(completion) ?? '') + text;
    contentByCompletion.set(completion, content);
    completion.emitToken({ content });
  }

  return {
    async streamText(text) {
      appendText(await waitForCompletion(), text);
    },
    async finishCompletion(text) {
      const completion = await waitForCompletion();
      appendText(completion, text);
      completion.resolveCompletion();
    },
    async failCompletion() {
      (await waitForCompletion()).rejectCompletion(new Error('decode failed'));
    },
  };
}
