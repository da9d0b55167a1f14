import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { parseOllamaUrl } from '@/services/connections/parseOllamaUrl';
import { toFailure, type Failure } from '@/types/SatchelError';

export interface OllamaForm {
  url: string;
  /** Null while the token field is hidden. */
  token: string | null;
  savedUrl: string | null;
  failure: Failure | null;
  isTesting: boolean;
  changeUrl(url: string): void;
  changeToken(token: string): void;
  testServer(): Promise<void>;
  removeServer(): Promise<void>;
}

function validateSavedUrl(savedUrl: string | null): Failure | null {
  return savedUrl && parseOllamaUrl(savedUrl) === null ? { code: 'ollama_url_invalid' } : null;
}

/** Holds the typed address and token, which the service saves only after a successful test. */
export function useOllamaForm(): OllamaForm {
  const { ollama, preferences } = useServices();
  const savedUrl = useStore(preferences, (state) => state.ollamaUrl);
  const [editedUrl, setEditedUrl] = useState<string | null>(null);
  const [token, setToken] = useState<string | null>(null);
  const [failure, setFailure] = useState(() => validateSavedUrl(savedUrl));
  const [isTesting, setIsTesting] = useState(false);
  const url = editedUrl ?? savedUrl ?? '';

  function resetForm(): void {
    setEditedUrl(null);
    setToken(null);
    setFailure(null);
  }

  function showFailure(error: unknown): void {
    const testFailure = toFailure(error);
    setFailure(testFailure);
    if (testFailure.code === 'ollama_unauthorized') setToken((current) => current ?? '');
  }

  async function testServer(): Promise<void> {
    setFailure(null);
    setIsTesting(true);
    await ollama.connectServer({ url, token: token ?? undefined }).then(resetForm, showFailure);
    setIsTesting(false);
  }

  return {
    url,
    token,
    savedUrl,
    failure,
    isTesting,
    changeUrl(text) {
      setEditedUrl(text);
      setFailure(null);
    },
    changeToken(text) {
      setToken(text);
      setFailure(null);
    },
    testServer,
    removeServer: () => ollama.removeServer().then(resetForm, showFailure),
  };
}
