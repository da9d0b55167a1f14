import { SatchelError } from '@/types/SatchelError';

import { IDLE_TIMEOUT, type ReplyWriter } from '../createReplyStream';
import { readText } from '../readBody';
import { waitForDelay } from '../waitForDelay';
import type { OllamaClient } from './createOllamaClient';

const MAX_SILENCE_MS = 10 * 60_000;
const PROBE_INTERVAL_MS = 5_000;

async function isServerAnswering(client: OllamaClient, signal: AbortSignal): Promise<boolean> {
  try {
    await readText(await client.fetchResponse('/api/version', { signal }));
    return true;
  } catch {
    // One failed probe decides nothing: the idle timeout ends the reply if none succeeds in time.
    return false;
  }
}

/**
 * Ollama sends nothing while a model writes a tool call. During a silence, this reports the
 * `working` phase and restarts the idle timeout whenever the server answers a probe. It resolves
 * when the stream ends, and throws after MAX_SILENCE_MS.
 */
export async function monitorSilence(
  client: OllamaClient,
  writer: ReplyWriter,
  getLastEventAt: () => number,
): Promise<void> {
  for (;;) {
    await waitForDelay(PROBE_INTERVAL_MS, writer.signal);
    if (writer.signal.aborted) return;
    const silenceMs = Date.now() - getLastEventAt();
    if (silenceMs < PROBE_INTERVAL_MS) continue;
    if (silenceMs >= MAX_SILENCE_MS) {
      const message = `silenceMs ${silenceMs} exceeds MAX_SILENCE_MS ${MAX_SILENCE_MS}`;
      throw new SatchelError('ollama_work_timeout', message);
    }
    writer.writeEvent({ type: 'phase', phase: 'working' });
    if (await isServerAnswering(client, writer.signal)) writer.startTimeout(IDLE_TIMEOUT);
  }
}
