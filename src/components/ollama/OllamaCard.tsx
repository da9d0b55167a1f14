import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CardHeader } from '@/components/CardHeader';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { useServices } from '@/hooks/useServices';

import { OllamaFields } from './OllamaFields';
import { useOllamaForm } from './useOllamaForm';

/** Adds, tests and removes the user's Ollama server. */
export function OllamaCard(): ReactElement {
  const { t } = useTranslation(['connections', 'common']);
  const { ollama } = useServices();
  const hasToken = useStore(ollama.store, (state) => state.hasToken);
  const form = useOllamaForm();
  const [overlay, setOverlay] = useState<'menu' | 'removal' | null>(null);

  const tokenAction: MenuAction = {
    label: t(hasToken ? 'ollama.changeToken' : 'ollama.addToken'),
    icon: 'key',
    onPress: () => form.changeToken(form.token ?? ''),
  };
  const removeAction: MenuAction = {
    label: t('ollama.remove'),
    icon: 'delete-outline',
    isDestructive: true,
    onPress: () => setOverlay('removal'),
  };

  function confirmRemoval(): void {
    setOverlay(null);
    void form.removeServer();
  }

  return (
    <Card className="gap-3 p-3.5">
      <CardHeader
        icon="lan"
        tone="violet"
        title={t('ollama.title')}
        description={t('ollama.description')}
        action={{
          icon: 'more-horiz',
          tone: 'secondary',
          label: t('ollama.options'),
          isDisabled: form.isTesting,
          onPress: () => setOverlay('menu'),
        }}
      />
      <OllamaFields form={form} hasSavedToken={hasToken} />
      <ActionMenu
        isOpen={overlay === 'menu'}
        title={t('ollama.options')}
        actions={form.savedUrl ? [tokenAction, removeAction] : [tokenAction]}
        onClose={() => setOverlay(null)}
      />
      <Dialog
        isOpen={overlay === 'removal'}
        title={t('ollama.removeTitle')}
        message={t('ollama.removeMessage')}
        action={{ label: t('common:remove'), variant: 'destructive', onPress: confirmRemoval }}
        onClose={() => setOverlay(null)}
      />
    </Card>
  );
}
