import { isTranslated } from '@/i18n/createI18n';
import type { TranscriptMessage } from '@/types/conversation';

import type { ChatService, ReplyOptions } from '../chat/ChatService';
import type { ServiceContext } from '../ServiceContext';
import type { Listener } from './createListener';
import type { Speaker } from './createSpeaker';
import { describeNotice } from './describeNotice';
import { speakReply } from './speakReply';
import type { Notice, VoiceStore } from './VoiceService';

/** The states of a conversation. Each step returns the next one. */
export type Step =
  | { type: 'listen' }
  | { type: 'send'; text: string; options?: ReplyOptions }
  | { type: 'answer'; completion: Promise<TranscriptMessage | null> }
  | { type: 'report'; notice: Notice }
  | { type: 'idle' };

export type RunStep = (step: Step, conversationId: string, signal: AbortSignal) => Promise<Step>;

interface Dependencies {
  chat: Pick<ChatService, 'store' | 'sendMessage' | 'regenerateReply'>;
  listener: Listener;
  speaker: Speaker;
  store: VoiceStore;
}

export function createStepRunner(
  { preferences, i18n }: ServiceContext,
  { chat, listener, speaker, store }: Dependencies,
): RunStep {
  /** The app's own sentences use the chosen language if they are translated into it, or else the app's. */
  function getAnnouncementLocale(): string {
    const { language } = preferences.getState();
    return isTranslated(language) ? language : i18n.language;
  }

  async function runListenStep(signal: AbortSignal): Promise<Step> {
    store.setState({ failedReplyId: null });
    const result = await listener.captureUtterance(signal);
    if ('transcript' in result) return { type: 'send', text: result.transcript };
    return result.notice ? { type: 'report', notice: result.notice } : { type: 'idle' };
  }

  async function runSendStep(
    conversationId: string,
    text: string,
    options?: ReplyOptions,
  ): Promise<Step> {
    store.setState({ phase: 'thinking', level: 0, answer: '', artifacts: [] });
    const replyOptions = { ...options, spokenLanguage: preferences.getState().language };
    const { failedReplyId } = store.getState();
    const result = failedReplyId
      ? await chat.regenerateReply(failedReplyId, replyOptions)
      : await chat.sendMessage(conversationId, { text }, replyOptions);
    if (result.status === 'started') return { type: 'answer', completion: result.completion };
    return { type: 'report', notice: { type: 'blocked', reason: result.reason } };
  }

  async function runAnswerStep(
    conversationId: string,
    completion: Promise<TranscriptMessage | null>,
    signal: AbortSignal,
  ): Promise<Step> {
    store.setState({ phase: 'thinking' });
    const spokenReply = await speakReply({
      conversationId,
      completion,
      chatStore: chat.store,
      store,
      speaker,
      signal,
    });
    if (!spokenReply) return { type: 'idle' };
    const { reply, queue } = spokenReply;
    const locale = getAnnouncementLocale();
    for (const { fileName } of reply.artifacts) {
      queue.enqueueText(i18n.t('voice:fileReady', { fileName, lng: locale }), locale);
    }
    const failedReplyId = reply.failure ? reply.id : null;
    store.setState({ phase: 'speaking', artifacts: reply.artifacts, failedReplyId });
    await queue.waitUntilSpoken();
    if (!reply.failure) return { type: 'listen' };
    return { type: 'report', notice: { type: 'failure', failure: reply.failure } };
  }

  async function runReportStep(notice: Notice): Promise<Step> {
    store.setState({ phase: 'idle', level: 0, notice });
    const locale = getAnnouncementLocale();
    const queue = speaker.openQueue();
    queue.enqueueText(
      describeNotice(i18n, locale, notice, preferences.getState().language),
      locale,
    );
    // The notice is on screen, and a failure to speak it must not replace it.
    await queue.waitUntilSpoken().catch(console.warn);
    return { type: 'idle' };
  }

  return async (step, conversationId, signal) => {
    switch (step.type) {
      case 'listen':
        return runListenStep(signal);
      case 'send':
        return runSendStep(conversationId, step.text, step.options);
      case 'answer':
        return runAnswerStep(conversationId, step.completion, signal);
      case 'report':
        return runReportStep(step.notice);
      case 'idle':
        return step;
    }
  };
}
