import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeader } from '@/components/CardHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useFormatters } from '@/hooks/useFormatters';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { OpenRouterKeyUsage } from '@/services/connections/OpenRouterKeyService';
import { toFailure, type Failure } from '@/types/SatchelError';

const KEYS_PAGE_URL = 'https://openrouter.ai/settings/keys';

interface KeyFormProps {
  onSave: (usage: OpenRouterKeyUsage) => void;
  /** Set when a saved key is being replaced. */
  onCancel?: () => void;
}

export function KeyForm({ onSave, onCancel }: KeyFormProps): ReactElement {
  const { t } = useTranslation(['connections', 'common']);
  const { translateFailure } = useFormatters();
  const { openRouterKey, adapters } = useServices();
  const reportError = useReportError();
  const [input, setInput] = useState('');
  const [isRevealed, setIsRevealed] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  function changeInput(text: string): void {
    setInput(text);
    setFailure(null);
  }

  async function saveKey(): Promise<void> {
    setFailure(null);
    setIsSaving(true);
    await openRouterKey.saveKey(input).then(onSave, (error) => setFailure(toFailure(error)));
    setIsSaving(false);
  }

  return (
    <Card className="gap-3 p-4">
      <CardHeader
        icon="vpn-key"
        tone="warning"
        title={t(onCancel ? 'openRouter.replaceHeading' : 'openRouter.heading')}
        description={t(onCancel ? 'openRouter.replaceDescription' : 'openRouter.description')}
      />
      <TextField
        label={t('openRouter.keyLabel')}
        placeholder="sk-or-…"
        value={input}
        error={failure ? translateFailure(failure) : undefined}
        secureTextEntry={!isRevealed}
        readOnly={isSaving}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeInput}
        onSubmitEditing={saveKey}
        trailing={
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            tone="secondary"
            label={t(isRevealed ? 'openRouter.hideKey' : 'openRouter.showKey')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
      />
      <View className="-mb-2 gap-1">
        <Button label={t('openRouter.save')} isLoading={isSaving} onPress={saveKey} />
        {onCancel ? (
          <Button variant="plain" size="small" label={t('common:cancel')} onPress={onCancel} />
        ) : (
          <Button
            variant="plain"
            size="small"
            icon="open-in-new"
            label={t('openRouter.getKey')}
            onPress={() => adapters.device.openUrl(KEYS_PAGE_URL).catch(reportError)}
          />
        )}
      </View>
    </Card>
  );
}
