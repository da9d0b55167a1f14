import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import type { SendFrame } from '../../src/chat/client-frames.js';
import {
  serverFrameSchema,
  type DeltaFrame,
  type FinalFrame,
  type ServerFrame,
} from '../../src/chat/server-frames.js';

export const HOSTED_MODEL_ID = 'hosted:satchel-pro';
export const FREE_MODEL_ID = 'openrouter:scripted/chat:free';
export const FREE_IMAGE_MODEL_ID = 'openrouter:scripted/image-lite';
export const CREATE_FILE_TOOL = {
  name: 'create_file',
  description: 'Creates a file',
  parameters: { type: 'object' },
};

export interface Reply {
  deltas: DeltaFrame[];
  text: string;
  finalFrame: FinalFrame;
}

/** A client of `/ws` that validates every received frame against the published schema. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  readonly closeCode: Promise<number>;

  constructor(readonly webSocket: WebSocket) {
    // Each awaited reply adds a listener.
    webSocket.setMaxListeners(0);
    webSocket.on('message', (data: Buffer) => {
      this.frames.push(serverFrameSchema.parse(JSON.parse(data.toString())));
    });
    // A reset connection is followed by a `close` event, which the tests assert on.
    webSocket.on('error', () => undefined);
    this.closeCode = new Promise((resolve) => webSocket.on('close', resolve));
  }

  sendFrame(frame: object): void {
    this.webSocket.send(JSON.stringify(frame));
  }

  async waitForFrame<Frame extends ServerFrame>(
    isMatch: (frame: ServerFrame) => frame is Frame,
  ): Promise<Frame> {
    for (;;) {
      const frame = this.frames.find(isMatch);
      if (frame) return frame;
      await once(this.webSocket, 'message');
    }
  }

  /** Sends a `send` frame in a new conversation, unless `fields` names one, and returns its id. */
  startReply(fields: Partial<SendFrame> = {}): string {
    const frame = { conversationId: randomUUID(), modelId: HOSTED_MODEL_ID, text: 'hi', ...fields };
    this.sendFrame({ type: 'send', ...frame });
    return frame.conversationId;
  }

  /** Starts a reply and waits for its first delta. The default prompt makes it endless. */
  async startStreamingReply(fields: Partial<SendFrame> = {}): Promise<string> {
    const conversationId = this.startReply({ text: 'never stop', ...fields });
    await this.waitForFrame(
      (frame): frame is DeltaFrame =>
        frame.type === 'delta' && frame.conversationId === conversationId,
    );
    return conversationId;
  }

  async waitForReply(conversationId: string | undefined): Promise<Reply> {
    const finalFrame = await this.waitForFrame(
      (frame): frame is FinalFrame =>
        frame.type !== 'delta' && frame.conversationId === conversationId,
    );
    const deltas = this.frames
      .filter((frame) => frame.type === 'delta')
      .filter((frame) => frame.conversationId === conversationId);
    return { deltas, text: deltas.map((delta) => delta.text ?? '').join(''), finalFrame };
  }

  requestReply(fields: Partial<SendFrame> = {}): Promise<Reply> {
    return this.waitForReply(this.startReply(fields));
  }

  stopReply(conversationId: string): Promise<Reply> {
    this.sendFrame({ type: 'stop', conversationId });
    return this.waitForReply(conversationId);
  }
}

/** Opens a socket and, given a token, sends the `auth` frame. */
export async function openSocket(
  serverUrl: string,
  token?: string,
  options?: ClientOptions,
): Promise<TestSocket> {
  const webSocket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`, options);
  const testSocket = new TestSocket(webSocket);
  onTestFinished(() => webSocket.terminate());
  await once(webSocket, 'open');
  if (token !== undefined) testSocket.sendFrame({ type: 'auth', token });
  return testSocket;
}
