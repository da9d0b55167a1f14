import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRow } from '@/components/AccountRow';
import { LocalProfileCard } from '@/components/LocalProfileCard';
import { Card } from '@/components/ui/Card';
import { Screen, ScreenScroll, TabHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useServices } from '@/hooks/useServices';
import { hasPaidPlan } from '@/services/account/balance';

import { AppearanceSection } from './AppearanceSection';
import { ConnectionSection } from './ConnectionSection';
import { DataSection } from './DataSection';
import { ModelSection } from './ModelSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { account: accountService, adapters } = useServices();
  const account = useAccount();
  useRefreshOnFocus(accountService.refreshAccount);

  return (
    <Screen>
      <TabHeader title={t('title')} />
      <ScreenScroll>
        {account ? (
          <Card>
            <AccountRow
              account={account}
              isEmailTruncated
              onPress={() => navigation.navigate('Account')}
            />
          </Card>
        ) : (
          <LocalProfileCard />
        )}
        <ModelSection />
        {hasPaidPlan(account) && <ConnectionSection />}
        <AppearanceSection />
        <DataSection />
        <Text variant="caption" tone="secondary" className="pt-5 text-center">
          {t('version', { version: adapters.device.appVersion })}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
