import smpp, { type Pdu, type PduFields, type Session } from 'smpp';

/** The peer answered a request with a non-zero `command_status`. */
export class SmppStatusError extends Error {
  constructor(
    command: string,
    readonly status: number,
  ) {
    super(`${command} failed with command_status 0x${status.toString(16)}`);
  }
}

/** Resolves when the peer accepts the request, and rejects on a refusal or a timeout. */
export function sendRequest(
  session: Session,
  command: string,
  fields: PduFields,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`${command} got no response in ${timeoutMs} ms`);
    const timer = setTimeout(reject, timeoutMs, timeoutError).unref();

    function handleResponse({ command_status: status }: Pdu): void {
      clearTimeout(timer);
      if (status === 0) resolve();
      else reject(new SmppStatusError(command, status));
    }
    if (!session.send(new smpp.PDU(command, fields), handleResponse)) {
      reject(new Error(`${command} was not sent because the connection is closed`));
    }
  });
}
