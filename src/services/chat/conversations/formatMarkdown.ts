import type { i18n } from 'i18next';

import type { Conversation, Message } from '@/types/conversation';

export interface FormattedMessage extends Pick<Message, 'role' | 'text' | 'modelName'> {
  artifacts: { fileName: string }[];
  attachments: { fileName: string }[];
}

function escapeMarkdown(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/[\\`*_[\]<>#|~$&]/g, '\\$&');
}

/** Closes a code block that a stopped reply left open, which would include all later messages. */
function closeCodeBlock(text: string): string {
  let openFence = '';
  for (const [, fence = ''] of text.matchAll(/^ {0,3}(`{3,}(?=[^`\n]*$)|~{3,})/gm)) {
    if (openFence === '') openFence = fence;
    else if (fence.startsWith(openFence)) openFence = '';
  }
  return openFence === '' ? text : `${text}\n${openFence}`;
}

function formatMessage(message: FormattedMessage, userLabel: string, { t }: i18n): string[] {
  const author = message.role === 'user' ? userLabel : message.modelName;
  const formatNote = (key: 'attachment' | 'file', fileName: string): string =>
    `*${t(`transcripts:${key}`, { fileName: escapeMarkdown(fileName) })}*`;
  const blocks = [
    ...message.attachments.map(({ fileName }) => formatNote('attachment', fileName)),
    closeCodeBlock(message.text.trim()),
    ...message.artifacts.map(({ fileName }) => formatNote('file', fileName)),
  ].filter((block) => block !== '');
  return blocks.length > 0 ? [`## ${escapeMarkdown(author)}`, ...blocks] : [];
}

export function getDisplayTitle(conversation: Pick<Conversation, 'title'>, { t }: i18n): string {
  return conversation.title || t('transcripts:untitled');
}

/** Formats a conversation for people to read. Reasoning is left out. */
export function formatMarkdown(title: string, messages: FormattedMessage[], i18n: i18n): string {
  const userLabel = i18n.t('transcripts:user');
  const blocks = messages.flatMap((message) => formatMessage(message, userLabel, i18n));
  return `${[`# ${escapeMarkdown(title)}`, ...blocks].join('\n\n')}\n`;
}
