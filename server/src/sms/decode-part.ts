import type { Pdu } from 'smpp';
import type { TextMessage } from './encode-message.js';

// These bits of esm_class mark a delivery receipt or another notification.
const MESSAGE_TYPE_MASK = 0x3c;
// The user data header elements for concatenation, with an 8-bit and a 16-bit reference.
const REFERENCE_BYTE_COUNT_BY_ELEMENT_ID = new Map([
  [0x00, 1],
  [0x08, 2],
]);

export interface PartPosition {
  reference: number;
  partCount: number;
  /** Starts at 1. */
  partNumber: number;
}

export interface MessagePart extends TextMessage {
  /** Undefined for a message of one part. */
  position: PartPosition | undefined;
}

function readHeaderPosition(elements: Buffer[]): PartPosition | undefined {
  for (const element of elements) {
    const referenceByteCount = REFERENCE_BYTE_COUNT_BY_ELEMENT_ID.get(element[0] ?? -1);
    if (!referenceByteCount) continue;
    const [partCount, partNumber] = element.subarray(2 + referenceByteCount);
    if (partCount && partNumber) {
      return { reference: element.readUIntBE(2, referenceByteCount), partCount, partNumber };
    }
  }
  return undefined;
}

function readTlvPosition(pdu: Pdu): PartPosition | undefined {
  const { sar_msg_ref_num: reference, sar_total_segments: partCount } = pdu;
  const partNumber = pdu.sar_segment_seqnum;
  return reference !== undefined && partCount && partNumber
    ? { reference, partCount, partNumber }
    : undefined;
}

function toE164(address = ''): string {
  return `+${address.replace(/^(\+|00)/, '')}`;
}

/** Returns undefined for a delivery receipt and for binary data. */
export function decodePart(pdu: Pdu): MessagePart | undefined {
  const field = pdu.message_payload ?? pdu.short_message;
  if ((pdu.esm_class ?? 0) & MESSAGE_TYPE_MASK || typeof field?.message !== 'string')
    return undefined;
  return {
    from: toE164(pdu.source_addr),
    to: toE164(pdu.destination_addr),
    text: field.message,
    position: readHeaderPosition(field.udh ?? []) ?? readTlvPosition(pdu),
  };
}
