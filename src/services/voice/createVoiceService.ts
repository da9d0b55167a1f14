import type { LifecycleEvent } from '@/adapters/Lifecycle';
import { createVoiceStore } from '@/store/voiceStore';
import { toFailure } from '@/types/SatchelError';

import type { BlockReason, ChatService } from '../chat/ChatService';
import type { ServiceContext } from '../ServiceContext';
import { createListener } from './createListener';
import type { Speaker } from './createSpeaker';
import { createStepRunner, type Step } from './createStepRunner';
import type { VoiceService } from './VoiceService';

interface Dependencies {
  chat: Pick<ChatService, 'store' | 'sendMessage' | 'regenerateReply' | 'stopReply'>;
  speaker: Speaker;
}

export function createVoiceService(
  context: ServiceContext,
  { chat, speaker }: Dependencies,
): VoiceService {
  const { lifecycle } = context.adapters;
  const store = createVoiceStore<BlockReason>();
  const listener = createListener(context, store);
  const runStep = createStepRunner(context, { chat, listener, speaker, store });
  let controller = new AbortController();
  let currentRun: Promise<void> = Promise.resolve();
  let currentStep: Step = { type: 'idle' };
  let isSuspended = false;
  let releaseWakeLock: (() => void) | null = null;

  async function runSteps(
    firstStep: Step,
    conversationId: string,
    signal: AbortSignal,
  ): Promise<void> {
    currentStep = firstStep;
    while (currentStep.type !== 'idle' && !signal.aborted) {
      const nextStep = await runStep(currentStep, conversationId, signal).catch(
        (error: unknown): Step => ({
          type: 'report',
          notice: { type: 'failure', failure: toFailure(error) },
        }),
      );
      // After an abort only a started reply matters: it is the step to resume.
      if (!signal.aborted || nextStep.type === 'answer') currentStep = nextStep;
    }
    if (!signal.aborted) store.setState({ phase: 'idle', level: 0 });
  }

  function pauseSession(): void {
    controller.abort();
    isSuspended = false;
    currentRun = Promise.all([currentRun, speaker.stopSpeaking()]).then(() => undefined);
    store.setState({ phase: 'idle', level: 0 });
  }

  /** Starts after the previous run has closed the microphone, so that two never overlap. */
  function startRun(getFirstStep: (conversationId: string) => Step | Promise<Step>): void {
    const { conversationId } = store.getState();
    if (!conversationId) return;
    pauseSession();
    store.setState({ notice: null });
    controller = new AbortController();
    const { signal } = controller;
    currentRun = currentRun.then(async () =>
      runSteps(await getFirstStep(conversationId), conversationId, signal),
    );
  }

  function startListening(): void {
    startRun(() => ({ type: 'listen' }));
  }

  function stopReplyThen(step: Step): void {
    startRun((conversationId) => chat.stopReply(conversationId).then(() => step));
  }

  function handleTap(): void {
    switch (store.getState().phase) {
      case 'idle':
      case 'speaking':
        return stopReplyThen({ type: 'listen' });
      case 'listening':
        return listener.finishUtterance();
      case 'transcribing':
      case 'thinking':
        return stopReplyThen({ type: 'idle' });
    }
  }

  async function handleLifecycleEvent(event: LifecycleEvent): Promise<void> {
    const { phase, notice } = store.getState();
    if (event === 'background' && phase !== 'idle') {
      pauseSession();
      isSuspended = true;
    } else if (event === 'foreground' && isSuspended) {
      startRun(() => (currentStep.type === 'answer' ? currentStep : { type: 'listen' }));
    } else if (event === 'foreground' && notice?.type === 'microphoneDenied') {
      if (await listener.hasPermission()) startListening();
    }
  }

  function closeSession(): void {
    pauseSession();
    releaseWakeLock?.();
    releaseWakeLock = null;
    store.setState(store.getInitialState());
  }

  context.onDispose(lifecycle.subscribe((event) => void handleLifecycleEvent(event)));
  context.onDispose(() => {
    closeSession();
    return currentRun;
  });

  return {
    store,
    openSession(conversationId) {
      closeSession();
      releaseWakeLock = lifecycle.acquireWakeLock();
      store.setState({ conversationId });
      startListening();
    },
    closeSession,
    pauseSession,
    handleTap,
    resendTranscript: (options) =>
      startRun(() => ({ type: 'send', text: store.getState().transcript, options })),
    dismissNotice: () => store.setState({ notice: null }),
    downloadLanguage: listener.downloadLanguage,
  };
}
