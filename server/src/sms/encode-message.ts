import { randomInt } from 'node:crypto';
import smpp, { type PduFields } from 'smpp';

const UDH_INDICATOR = 0x40;
const INTERNATIONAL_TON = 1;
const E164_NPI = 1;
const ELLIPSIS = '...';

/** Capacities are in bytes; GSM-7 takes one byte per septet. */
const ALPHABETS = {
  gsm7: { dataCoding: 0, encoding: smpp.encodings.ASCII, singleCapacity: 160, partCapacity: 153 },
  ucs2: { dataCoding: 8, encoding: smpp.encodings.UCS2, singleCapacity: 140, partCapacity: 134 },
};

export interface TextMessage {
  /** Numbers are in E.164 format. */
  from: string;
  to: string;
  text: string;
}

function selectAlphabet(text: string) {
  return smpp.encodings.ASCII.match(text) ? ALPHABETS.gsm7 : ALPHABETS.ucs2;
}

/** Splits between code points, so that no escape sequence or surrogate pair is divided. */
export function splitText(text: string): string[] {
  const { encoding, singleCapacity, partCapacity } = selectAlphabet(text);
  if (encoding.encode(text).length <= singleCapacity) return [text];

  const parts: string[] = [];
  let part = '';
  for (const character of text) {
    if (encoding.encode(part + character).length > partCapacity) {
      parts.push(part);
      part = '';
    }
    part += character;
  }
  return [...parts, part];
}

/** Shortens `text`, with an ellipsis, to at most `maxPartCount` parts. */
export function truncateText(text: string, maxPartCount: number): string {
  const parts = splitText(text);
  if (parts.length <= maxPartCount) return text;
  const keptCharacters = [...parts.slice(0, maxPartCount).join('')].slice(0, -ELLIPSIS.length);
  return keptCharacters.join('') + ELLIPSIS;
}

/** Returns the fields of one `submit_sm` or `deliver_sm` PDU per part. */
export function encodeMessage({ from, to, text }: TextMessage): PduFields[] {
  const { dataCoding, encoding } = selectAlphabet(text);
  const parts = splitText(text);
  const isMultipart = parts.length > 1;
  const reference = randomInt(256);

  return parts.map((part, index) => {
    const header = isMultipart ? [0x05, 0x00, 0x03, reference, parts.length, index + 1] : [];
    return {
      source_addr_ton: INTERNATIONAL_TON,
      source_addr_npi: E164_NPI,
      source_addr: from.replace('+', ''),
      dest_addr_ton: INTERNATIONAL_TON,
      dest_addr_npi: E164_NPI,
      destination_addr: to.replace('+', ''),
      esm_class: isMultipart ? UDH_INDICATOR : 0,
      data_coding: dataCoding,
      short_message: Buffer.concat([Buffer.from(header), encoding.encode(part)]),
    };
  });
}
