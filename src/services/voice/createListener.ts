import type { ExtractState } from 'zustand/vanilla';

import type { ServiceContext } from '../ServiceContext';
import { planRecognition, type RecognitionPlan } from './planRecognition';
import { recognizeUtterance, type Recognition } from './recognizeUtterance';
import type { Notice, VoiceStore } from './VoiceService';

/** Recogniser errors that only mean that nothing was heard, or that a call took the microphone. */
const SILENT_ERROR_CODES = ['no-speech', 'speech-timeout', 'aborted', 'client', 'interrupted'];

export type ListenResult = { transcript: string } | { notice: Notice | null };

export interface Listener {
  captureUtterance(signal: AbortSignal): Promise<ListenResult>;
  /** Ends the current utterance and keeps what was heard. */
  finishUtterance(): void;
  hasPermission(): Promise<boolean>;
  downloadLanguage(): Promise<void>;
}

function getNotice(errorCode: string | null, plan: RecognitionPlan): Notice | null {
  if (errorCode === null || SILENT_ERROR_CODES.includes(errorCode)) return null;
  switch (errorCode) {
    case 'not-allowed':
      return { type: 'microphoneDenied' };
    case 'network':
    case 'language-not-supported':
      return { type: 'languageMissing', canDownload: plan.canDownload };
    case 'service-not-allowed':
      return { type: 'failure', failure: { code: 'recognition_unavailable' } };
    default:
      return { type: 'failure', failure: { code: 'recognition_failed' } };
  }
}

/** The listening half of a voice turn: permission, locale, recognition and its progress in `store`. */
export function createListener(
  { adapters, preferences, networkState }: ServiceContext,
  store: VoiceStore,
): Listener {
  const { recognizer } = adapters.speech;
  let recognition: Recognition | null = null;

  function createPlan(): Promise<RecognitionPlan> {
    return planRecognition(recognizer, preferences.getState().language);
  }

  async function recognizeSpeech(
    plan: RecognitionPlan,
    signal: AbortSignal,
  ): Promise<ListenResult> {
    const publishState = (state: Partial<ExtractState<VoiceStore>>): void => {
      if (!signal.aborted) store.setState(state);
    };
    publishState({ phase: 'listening', transcript: '', usesSystemService: !plan.isOnDevice });
    recognition = recognizeUtterance(
      recognizer,
      { language: plan.language, isOnDevice: plan.isOnDevice },
      {
        onTranscript: (transcript) => publishState({ transcript }),
        onLevel: (level) => publishState({ level }),
        onInputEnd: () => publishState({ phase: 'transcribing', level: 0 }),
      },
    );
    const { abortRecognition, result } = recognition;
    signal.addEventListener('abort', abortRecognition);
    const { transcript, errorCode } = await result;
    signal.removeEventListener('abort', abortRecognition);
    recognition = null;
    const isComplete = transcript !== '' && errorCode !== 'interrupted';
    return isComplete ? { transcript } : { notice: getNotice(errorCode, plan) };
  }

  async function captureUtterance(signal: AbortSignal): Promise<ListenResult> {
    const plan = await createPlan();
    // On Android even a request for a granted permission can pause the activity, so check first.
    const isGranted =
      (await recognizer.hasPermission(plan.isOnDevice)) ||
      (await recognizer.requestPermission(plan.isOnDevice));
    if (!isGranted) return { notice: { type: 'microphoneDenied' } };
    if (plan.canDownload && !networkState.getState().isOnline) {
      return { notice: { type: 'languageMissing', canDownload: true } };
    }
    return signal.aborted ? { notice: null } : recognizeSpeech(plan, signal);
  }

  return {
    captureUtterance,
    finishUtterance: () => recognition?.finishUtterance(),
    hasPermission: async () => recognizer.hasPermission((await createPlan()).isOnDevice),
    downloadLanguage: async () => recognizer.downloadLanguage((await createPlan()).language),
  };
}
