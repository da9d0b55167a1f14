import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen, ScreenScroll, StackHeader } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';
import type { OpenRouterKeyUsage } from '@/services/connections/OpenRouterKeyService';

import { KeyFacts } from './KeyFacts';
import { KeyForm } from './KeyForm';
import { SavedKeyCard } from './SavedKeyCard';

export function OpenRouterKeyScreen(): ReactElement {
  const { t } = useTranslation('connections');
  const { openRouterKey } = useServices();
  const keySuffix = useStore(openRouterKey.store, (state) => state.keySuffix);
  const [isReplacing, setIsReplacing] = useState(false);
  const [usage, setUsage] = useState<OpenRouterKeyUsage | null>(null);

  function showSavedKey(savedUsage: OpenRouterKeyUsage): void {
    setUsage(savedUsage);
    setIsReplacing(false);
  }

  return (
    <Screen>
      <StackHeader title={t('openRouter.title')} />
      <ScreenScroll className="pt-4">
        {keySuffix === null || isReplacing ? (
          <KeyForm
            onSave={showSavedKey}
            onCancel={isReplacing ? () => setIsReplacing(false) : undefined}
          />
        ) : (
          <SavedKeyCard
            keySuffix={keySuffix}
            usage={usage}
            onUsageChange={setUsage}
            onReplace={() => setIsReplacing(true)}
          />
        )}
        <KeyFacts />
      </ScreenScroll>
    </Screen>
  );
}
