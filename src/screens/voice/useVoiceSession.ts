import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** Keeps a session open while the screen is mounted, and the microphone closed while it is covered. */
export function useVoiceSession(conversationId: string): void {
  const { voice } = useServices();

  useEffect(() => {
    voice.openSession(conversationId);
    return voice.closeSession;
  }, [conversationId, voice]);

  useFocusEffect(
    useCallback(() => {
      // The user left to remove the cause of a block, such as by signing in.
      if (voice.store.getState().notice?.type === 'blocked') voice.resendTranscript();
      return voice.pauseSession;
    }, [voice]),
  );
}
