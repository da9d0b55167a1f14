import type { LlamaChat } from '@/adapters/Llama';
import type { Prompt } from '@/services/models/LocalModelService';

import { toOpenAiMessage, toOpenAiTools } from '../openAiFormat';

export function toLlamaChat(prompt: Prompt): LlamaChat {
  const messages = prompt.messages.map(toOpenAiMessage);
  const tools = toOpenAiTools(prompt.tools);
  return tools ? { messages, tools } : { messages };
}
