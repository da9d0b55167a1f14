import { isIP } from 'node:net';
import pRetry from 'p-retry';
import smpp, { type Pdu, type Session } from 'smpp';
import type { ServerContext } from '../context.js';
import { decodePart, type MessagePart } from './decode-part.js';
import { encodeMessage } from './encode-message.js';
import { sendRequest, SmppStatusError } from './send-request.js';

const INTERFACE_VERSION = 0x34;
const MAX_RECONNECT_DELAY_MS = 60_000;
const TEMPORARY_STATUSES = [smpp.ESME_RMSGQFUL, smpp.ESME_RTHROTTLED];

type ClientContext = Pick<ServerContext, 'config' | 'logger' | 'timeouts'>;

/** Resolving acknowledges the part. Rejecting asks the SMS center to deliver it again. */
type PartHandler = (part: MessagePart) => Promise<void>;

function isTemporaryFailure(error: Error): boolean {
  return !(error instanceof SmppStatusError) || TEMPORARY_STATUSES.includes(error.status);
}

/** One transceiver bind to the SMS center, which reconnects with exponential backoff. */
export class SmppClient {
  private session: Session | undefined;
  private isBound = false;
  private failureCount = 0;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private readonly closeController = new AbortController();

  constructor(
    private readonly context: ClientContext,
    private readonly url: URL,
    readonly phoneNumber: string,
  ) {}

  connectSession(handlePart: PartHandler): void {
    const { logger, timeouts } = this.context;
    const { hostname: host, port, protocol } = this.url;
    const servername = isIP(host) ? undefined : host;
    const session = smpp.connect({
      host,
      port: Number(port),
      tls: protocol === 'ssmpp:',
      servername,
    });
    this.session = session;

    function dropConnection(error: unknown): void {
      logger.warn({ err: error }, 'SMPP connection failed');
      session.destroy();
    }
    const enquireTimer = setInterval(() => {
      sendRequest(session, 'enquire_link', {}, timeouts.smppResponseMs).catch(dropConnection);
    }, timeouts.smppEnquireIntervalMs);

    session.on('error', dropConnection);
    session.on('enquire_link', (pdu: Pdu) => session.send(pdu.response()));
    session.on('unknown', (pdu: Pdu) => session.send(pdu.response()));
    session.on('deliver_sm', (pdu: Pdu) => void this.receivePart(session, pdu, handlePart));
    session.on('unbind', (pdu: Pdu) => {
      session.send(pdu.response());
      session.close();
    });
    session.on('close', () => {
      clearInterval(enquireTimer);
      this.isBound = false;
      this.scheduleReconnect(handlePart);
    });
    this.bindSession(session).catch(dropConnection);
  }

  /** Retries each part up to `retryCount` times while the center is unreachable or throttling. */
  async sendText(to: string, text: string, retryCount: number): Promise<void> {
    const { smppResponseMs, smppRetryDelayMs } = this.context.timeouts;
    for (const fields of encodeMessage({ from: this.phoneNumber, to, text })) {
      const submitPart = () => {
        if (!this.session || !this.isBound) throw new Error('The SMPP session is not bound');
        return sendRequest(this.session, 'submit_sm', fields, smppResponseMs);
      };
      await pRetry(submitPart, {
        retries: retryCount,
        minTimeout: smppRetryDelayMs,
        shouldRetry: isTemporaryFailure,
        signal: this.closeController.signal,
      });
    }
  }

  async close(): Promise<void> {
    this.closeController.abort();
    clearTimeout(this.reconnectTimer);
    if (this.session && this.isBound) {
      await sendRequest(this.session, 'unbind', {}, this.context.timeouts.smppResponseMs).catch(
        (error: unknown) => this.context.logger.warn({ err: error }, 'SMPP unbind failed'),
      );
    }
    this.session?.destroy();
  }

  private async bindSession(session: Session): Promise<void> {
    const fields = {
      system_id: decodeURIComponent(this.url.username),
      password: decodeURIComponent(this.url.password),
      interface_version: INTERFACE_VERSION,
    };
    await sendRequest(session, 'bind_transceiver', fields, this.context.timeouts.smppResponseMs);
    this.isBound = true;
    this.failureCount = 0;
  }

  private scheduleReconnect(handlePart: PartHandler): void {
    if (this.closeController.signal.aborted) return;
    const delayMs = this.context.timeouts.smppRetryDelayMs * 2 ** this.failureCount;
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(
      () => this.connectSession(handlePart),
      Math.min(delayMs, MAX_RECONNECT_DELAY_MS),
    );
  }

  private async receivePart(session: Session, pdu: Pdu, handlePart: PartHandler): Promise<void> {
    try {
      const part = decodePart(pdu);
      if (part) await handlePart(part);
      session.send(pdu.response());
    } catch (error) {
      this.context.logger.error({ err: error }, 'inbound SMS was not accepted');
      session.send(pdu.response({ command_status: smpp.ESME_RX_T_APPN }));
    }
  }
}

export function createSmppClient(context: ClientContext): SmppClient | undefined {
  const { SMPP_URL, SMS_NUMBER } = context.config;
  return SMPP_URL && SMS_NUMBER
    ? new SmppClient(context, new URL(SMPP_URL), SMS_NUMBER)
    : undefined;
}
