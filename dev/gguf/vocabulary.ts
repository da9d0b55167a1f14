import type { ScriptedReply } from './scriptedReplies';

const TOKEN_TYPE = { normal: 1, control: 3, userDefined: 4 } as const;

interface Token {
  text: string;
  type: number;
}

export interface TokenizedReply {
  triggerId: number;
  /** The reply's tokens in order. Each id occurs in one reply, once. */
  tokenIds: number[];
  isCyclic: boolean;
}

export interface Vocabulary {
  tokens: Token[];
  merges: string[];
  bosId: number;
  eosId: number;
  replies: TokenizedReply[];
}

/** The GPT-2 table: a printable byte maps to its own code point, and the others to 256 and up. */
function createByteAlphabet(): string[] {
  let nextCodePoint = 256;
  return Array.from({ length: 256 }, (_, byte) => {
    const isPrintable = (byte >= 33 && byte <= 126) || (byte >= 161 && byte !== 173);
    return String.fromCodePoint(isPrintable ? byte : nextCodePoint++);
  });
}

const BYTE_ALPHABET = createByteAlphabet();

function encodeTokenText(text: string): string {
  return Array.from(Buffer.from(text), (byte) => BYTE_ALPHABET[byte]).join('');
}

function hasToken(tokens: Token[], text: string): boolean {
  return tokens.some((token) => token.text === text);
}

function addToken(tokens: Token[], text: string, type: number): number {
  if (hasToken(tokens, text)) throw new Error(`Duplicate token text ${JSON.stringify(text)}`);
  return tokens.push({ text, type }) - 1;
}

/** Each token has one successor, so a word that already is a token is joined to the next word. */
function addReplyTokens(tokens: Token[], text: string): number[] {
  const tokenIds: number[] = [];
  let pendingText = '';
  for (const word of text.match(/\s*\S+(?:\s+$)?/g) ?? []) {
    pendingText += encodeTokenText(word);
    if (hasToken(tokens, pendingText)) continue;
    tokenIds.push(addToken(tokens, pendingText, TOKEN_TYPE.normal));
    pendingText = '';
  }
  if (pendingText) throw new Error(`The last word of ${JSON.stringify(text)} already is a token`);
  return tokenIds;
}

/** Creates a byte-level vocabulary with one extra token per trigger and per reply word. */
export function createVocabulary(scriptedReplies: ScriptedReply[]): Vocabulary {
  const tokens: Token[] = BYTE_ALPHABET.map((text) => ({ text, type: TOKEN_TYPE.normal }));

  // llama.cpp requires at least one merge for the tokenizer model "gpt2".
  const space = encodeTokenText(' ');
  addToken(tokens, space + space, TOKEN_TYPE.normal);

  // Triggers precede "<|im_start|>", so that the longer "<|im_start|>user" matches first.
  const triggeredReplies = scriptedReplies.map((reply) => ({
    ...reply,
    triggerId: addToken(tokens, reply.trigger, TOKEN_TYPE.userDefined),
  }));
  const bosId = addToken(tokens, '<|endoftext|>', TOKEN_TYPE.control);
  addToken(tokens, '<|im_start|>', TOKEN_TYPE.control);
  const eosId = addToken(tokens, '<|im_end|>', TOKEN_TYPE.control);

  const replies = triggeredReplies.map(({ triggerId, text, isCyclic = false }) => ({
    triggerId,
    tokenIds: addReplyTokens(tokens, text),
    isCyclic,
  }));
  return { tokens, merges: [`${space} ${space}`], bosId, eosId, replies };
}
