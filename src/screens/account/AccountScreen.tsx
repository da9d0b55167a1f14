import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRow } from '@/components/AccountRow';
import { LocalProfileCard } from '@/components/LocalProfileCard';
import { Card, CardGroup } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScroll, StackHeader } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAccount } from '@/hooks/useAccount';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { Account } from '@/types/account';

import { PasswordSheet } from './PasswordSheet';

function AccountSettings({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('account');
  const { signOut } = useServices().account;
  const openTab = useOpenTab();
  const reportError = useReportError();
  const [overlay, setOverlay] = useState<'password' | 'signOut' | null>(null);
  const passwordTitle = t(account.hasPassword ? 'profile.changePassword' : 'profile.setPassword');

  return (
    <>
      <Card>
        <AccountRow account={account} onPress={() => openTab('Plan')} />
      </Card>
      <SectionLabel>{t('profile.security')}</SectionLabel>
      <CardGroup>
        <ListRow
          leading={<IconTile icon="lock-outline" size="small" />}
          title={passwordTitle}
          subtitle={t(account.hasPassword ? 'profile.passwordIsSet' : 'profile.passwordIsNotSet')}
          onPress={() => setOverlay('password')}
        />
        <ListRow
          leading={<IconTile icon="logout" tone="neutral" size="small" />}
          title={t('profile.signOut')}
          onPress={() => setOverlay('signOut')}
        />
      </CardGroup>
      <PasswordSheet
        isOpen={overlay === 'password'}
        title={passwordTitle}
        onClose={() => setOverlay(null)}
      />
      <Dialog
        isOpen={overlay === 'signOut'}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        action={{ label: t('profile.signOut'), onPress: () => signOut().catch(reportError) }}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const account = useAccount();
  return (
    <Screen>
      <StackHeader title={t('profile.title')} />
      <ScreenScroll className="pt-4">
        {account ? <AccountSettings account={account} /> : <LocalProfileCard />}
      </ScreenScroll>
    </Screen>
  );
}
