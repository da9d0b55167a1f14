import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeader } from '@/components/CardHeader';
import { FailureBanner } from '@/components/forms/FailureBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { useServices } from '@/hooks/useServices';
import type { OpenRouterKeyUsage } from '@/services/connections/OpenRouterKeyService';
import { toFailure, type Failure } from '@/types/SatchelError';

import { KeyUsageBanner } from './KeyUsageBanner';

interface SavedKeyCardProps {
  keySuffix: string;
  /** The result of the last successful test. */
  usage: OpenRouterKeyUsage | null;
  onUsageChange: (usage: OpenRouterKeyUsage | null) => void;
  onReplace: () => void;
}

export function SavedKeyCard(props: SavedKeyCardProps): ReactElement {
  const { keySuffix, usage, onUsageChange, onReplace } = props;
  const { t } = useTranslation(['connections', 'common']);
  const { openRouterKey } = useServices();
  const [isTesting, setIsTesting] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  function showFailure(error: unknown): void {
    setFailure(toFailure(error));
  }

  async function testKey(): Promise<void> {
    setFailure(null);
    onUsageChange(null);
    setIsTesting(true);
    await openRouterKey.testKey().then(onUsageChange, showFailure);
    setIsTesting(false);
  }

  function removeKey(): void {
    setIsConfirming(false);
    openRouterKey.removeKey().catch(showFailure);
  }

  return (
    <Card className="gap-3 p-4 pb-3">
      <CardHeader
        icon="vpn-key"
        tone="warning"
        title={`•••• ${keySuffix}`}
        titleLabel={t('openRouter.savedKeyLabel', { suffix: keySuffix })}
        description={t('openRouter.savedKeyDescription')}
        action={{
          icon: 'delete-outline',
          tone: 'danger',
          label: t('openRouter.remove'),
          onPress: () => setIsConfirming(true),
        }}
      />
      <FailureBanner failure={failure} />
      {usage && !failure && <KeyUsageBanner usage={usage} />}
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          size="small"
          label={t('openRouter.test')}
          isLoading={isTesting}
          onPress={testKey}
          className="min-w-[45%] max-w-full grow"
        />
        <Button
          size="small"
          variant="tinted"
          label={t('openRouter.replace')}
          onPress={onReplace}
          className="min-w-[45%] max-w-full grow"
        />
      </View>
      <Dialog
        isOpen={isConfirming}
        title={t('openRouter.removeTitle')}
        message={t('openRouter.removeMessage')}
        action={{ label: t('common:remove'), variant: 'destructive', onPress: removeKey }}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
