import type { ReplyEvent } from '@/types/reply';

import { decodeTextCall, type ParsedCall } from './decodeTextCall';
import { MarkupSplitter, type OutputKind } from './MarkupSplitter';

export type OutputEvent = Extract<ReplyEvent, { type: 'text' | 'reasoning' | 'toolCall' }>;

export interface ReplySnapshot {
  text: string;
  reasoning: string;
  /** The incomplete JSON of the latest call, or null before any call. */
  partialCall: string | null;
}

export interface ParsedReply {
  text: string;
  reasoning: string;
  calls: ParsedCall[];
}

/** Combines a provider's reasoning and tool call events with the same parts written as markup. */
export class ReplyParser {
  /** What the model wrote last, or null before any output. */
  outputKind: OutputKind | null = null;

  private readonly splitter = new MarkupSplitter();
  private readonly callsByIndex = new Map<number, ParsedCall>();
  private latestCall: ParsedCall | undefined;
  private reasoning = '';

  pushEvent(event: OutputEvent): void {
    if (event.type === 'text') {
      this.splitter.pushChunk(event.text);
      this.outputKind = this.splitter.outputKind ?? this.outputKind;
    } else if (event.type === 'reasoning') {
      this.reasoning += event.text;
      this.outputKind = 'reasoning';
    } else {
      const call = this.callsByIndex.get(event.index) ?? { name: '', arguments: '' };
      call.name = event.name || call.name;
      call.arguments += event.arguments;
      this.callsByIndex.set(event.index, call);
      this.latestCall = call;
      this.outputKind = 'call';
    }
  }

  /** Returns the reply so far. It never holds a fragment of markup. */
  getSnapshot(): ReplySnapshot {
    const { text, reasoning, calls, hasMarkup } = this.splitter;
    const isPlainText = !hasMarkup && this.reasoning === '' && !this.latestCall;
    return {
      // The whitespace that separated the answer from reasoning or calls is not part of it.
      text: isPlainText ? text : text.trim(),
      reasoning: (this.reasoning + reasoning).trim(),
      partialCall: this.latestCall?.arguments ?? calls[calls.length - 1]?.source ?? null,
    };
  }

  finishReply(): ParsedReply {
    this.splitter.endInput();
    const { text, reasoning } = this.getSnapshot();
    const textCalls = this.splitter.calls.flatMap((call) => decodeTextCall(call.source));
    return { text, reasoning, calls: [...this.callsByIndex.values(), ...textCalls] };
  }
}
