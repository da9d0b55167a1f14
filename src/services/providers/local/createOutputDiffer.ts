import type { LlamaOutput } from '@/adapters/Llama';
import type { ReplyEvent } from '@/types/reply';

function getCommonPrefixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) length++;
  return length;
}

/** Returns a function that converts llama.rn's cumulative outputs to fragment events. */
export function createOutputDiffer(): (output: LlamaOutput) => ReplyEvent[] {
  const emittedValues = new Map<string, string>();

  /** A value can shrink or change when llama.cpp parses it again; emitted text is never repeated. */
  function takeFragment(key: string, value = ''): string {
    const emitted = emittedValues.get(key) ?? '';
    if (emitted.startsWith(value)) return '';
    emittedValues.set(key, value);
    return value.slice(
      value.startsWith(emitted) ? emitted.length : getCommonPrefixLength(emitted, value),
    );
  }

  return (output) => {
    const events: ReplyEvent[] = [];
    const reasoning = takeFragment('reasoning', output.reasoning_content);
    if (reasoning) events.push({ type: 'reasoning', text: reasoning });
    const text = takeFragment('content', output.content);
    if (text) events.push({ type: 'text', text });
    output.tool_calls?.forEach(({ id, function: call }, index) => {
      const name = takeFragment(`name${index}`, call.name) ? call.name : undefined;
      const fragment = takeFragment(`arguments${index}`, call.arguments);
      if (name || fragment) {
        events.push({ type: 'toolCall', index, id: id || undefined, name, arguments: fragment });
      }
    });
    return events;
  };
}
