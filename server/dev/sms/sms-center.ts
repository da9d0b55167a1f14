import { randomUUID } from 'node:crypto';
import smpp, { type Pdu, type PduFields, type Session } from 'smpp';
import { listenOnPort } from '../../src/lib/listen-on-port.js';
import { decodePart } from '../../src/sms/decode-part.js';
import { encodeMessage, type TextMessage } from '../../src/sms/encode-message.js';
import { sendRequest } from '../../src/sms/send-request.js';

// From the range that is reserved for fiction.
export const BRIDGE_NUMBER = '+12025550100';

const SYSTEM_ID = 'satchel';
const PASSWORD = 'dev';
const RESPONSE_TIMEOUT_MS = 30_000;

export interface CenterMessage extends TextMessage {
  partCount: number;
  /** The 6-digit code in `text`, or an empty string. */
  code: string;
}

/** An SMPP server on a free loopback port that stands for the carrier and every phone. */
export class SmsCenter {
  smppUrl = '';
  /** The `command_status` of the next submissions. Once it is empty, they succeed. */
  readonly submitStatuses: number[] = [];
  /** In order of binding. Inbound texts go to the last one. */
  readonly boundSessions = new Set<Session>();
  private readonly messages: CenterMessage[] = [];
  private readonly partsByMessageKey = new Map<string, string[]>();
  private readonly server = smpp.createServer((session) => this.acceptSession(session));

  async startListening(): Promise<void> {
    const port = await listenOnPort(this.server, '127.0.0.1', 0);
    this.smppUrl = `smpp://${SYSTEM_ID}:${PASSWORD}@127.0.0.1:${port}`;
  }

  /** Complete messages, newest first. */
  listMessages(recipient?: string): CenterMessage[] {
    return this.messages.filter(({ to }) => !recipient || to === recipient).toReversed();
  }

  /** Sends a text from a phone to the bridge. Resolves when every part is acknowledged. */
  async deliverText(from: string, text: string): Promise<void> {
    const message = { from, to: BRIDGE_NUMBER, text };
    const parts = encodeMessage(message);
    this.recordMessage(message, parts.length);
    for (const fields of parts) await this.deliverPdu(fields);
  }

  async deliverPdu(fields: PduFields, session = [...this.boundSessions].at(-1)): Promise<void> {
    if (!session) throw new Error('No SMPP session is bound');
    await sendRequest(session, 'deliver_sm', fields, RESPONSE_TIMEOUT_MS);
  }

  dropConnections(): void {
    for (const session of this.server.sessions) session.destroy();
    this.boundSessions.clear();
  }

  async close(): Promise<void> {
    const closed = new Promise((resolve) => this.server.close(resolve));
    this.dropConnections();
    await closed;
  }

  private acceptSession(session: Session): void {
    session.on('error', () => session.destroy());
    session.on('close', () => this.boundSessions.delete(session));
    session.on('enquire_link', (pdu: Pdu) => session.send(pdu.response()));
    session.on('unbind', (pdu: Pdu) => session.send(pdu.response()));
    session.on('bind_transceiver', (pdu: Pdu) => {
      const isValid = pdu.system_id === SYSTEM_ID && pdu.password === PASSWORD;
      session.send(pdu.response({ command_status: isValid ? 0 : smpp.ESME_RBINDFAIL }));
      if (isValid) this.boundSessions.add(session);
    });
    session.on('submit_sm', (pdu: Pdu) => {
      const status = this.submitStatuses.shift() ?? 0;
      if (status === 0) this.receivePart(pdu);
      session.send(pdu.response({ command_status: status, message_id: randomUUID() }));
    });
  }

  private receivePart(pdu: Pdu): void {
    const part = decodePart(pdu);
    if (!part) return;
    if (!part.position) return this.recordMessage(part, 1);

    const { reference, partCount, partNumber } = part.position;
    const key = `${part.to}:${reference}`;
    const texts = this.partsByMessageKey.get(key) ?? [];
    texts[partNumber - 1] = part.text;
    this.partsByMessageKey.set(key, texts);
    if (texts.filter(Boolean).length < partCount) return;

    this.partsByMessageKey.delete(key);
    this.recordMessage({ ...part, text: texts.join('') }, partCount);
  }

  private recordMessage({ from, to, text }: TextMessage, partCount: number): void {
    const code = /code is (\d{6})/.exec(text)?.[1] ?? '';
    this.messages.push({ from, to, text, partCount, code });
  }
}

export async function startSmsCenter(): Promise<SmsCenter> {
  const center = new SmsCenter();
  await center.startListening();
  return center;
}
