import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';

/** Replaces the e-mail form in a build whose `serverUrl` is null. */
export function OfflineOnlyStep({ isUpgrade }: { isUpgrade: boolean }): ReactElement {
  const { t } = useTranslation(['account', 'errors']);
  const { account } = useServices();
  return (
    <View className="gap-3">
      <Banner icon="info-outline" text={t('errors:server_not_configured')} />
      {!isUpgrade && (
        <Button label={t('signIn.continueOffline')} onPress={() => account.continueOffline()} />
      )}
    </View>
  );
}
