/** The part of the `smpp` package that this server uses. The package ships no types. */
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';
  import type { Server as NetServer } from 'node:net';

  export type PduFields = Record<string, string | number | Buffer | undefined>;

  /** `message` stays a Buffer when the package does not know the `data_coding`. */
  export interface MessageField {
    udh?: Buffer[];
    message: string | Buffer;
  }

  export interface Pdu {
    command: string;
    command_status: number;
    system_id?: string;
    password?: string;
    source_addr?: string;
    destination_addr?: string;
    esm_class?: number;
    data_coding?: number;
    short_message?: MessageField;
    message_payload?: MessageField;
    sar_msg_ref_num?: number;
    sar_total_segments?: number;
    sar_segment_seqnum?: number;
    response(fields?: PduFields): Pdu;
  }

  export interface Session extends EventEmitter {
    /** Returns false when the socket is not writable. */
    send(pdu: Pdu, onResponse?: (response: Pdu) => void): boolean;
    close(): void;
    destroy(): void;
  }

  export interface Server extends NetServer {
    sessions: Session[];
  }

  interface Encoding {
    match(text: string): boolean;
    encode(text: string): Buffer;
  }

  const smpp: {
    PDU: new (command: string, fields?: PduFields) => Pdu;
    connect(options: { host: string; port?: number; tls: boolean; servername?: string }): Session;
    createServer(onSession: (session: Session) => void): Server;
    /** `ASCII` is the package's name for the GSM 03.38 alphabet. */
    encodings: { ASCII: Encoding; UCS2: Encoding };
    ESME_RBINDFAIL: number;
    ESME_RMSGQFUL: number;
    ESME_RTHROTTLED: number;
    ESME_RX_T_APPN: number;
  };
  export default smpp;
}
