import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Account } from '@/types/account';

interface AccountRowProps {
  account: Account;
  onPress?: () => void;
}

/** The account's initial, address and plan. */
export function AccountRow({ account, onPress }: AccountRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const plan = t(`names.${account.plan}`);
  const isFree = account.plan === 'free';
  return (
    <ListRow
      leading={
        <View
          aria-hidden
          className="size-[46px] items-center justify-center rounded-full bg-primary"
        >
          <Text variant="heading" tone="on-primary" maxFontSizeMultiplier={1.2}>
            {account.email.charAt(0).toUpperCase()}
          </Text>
        </View>
      }
      title={account.email}
      subtitle={isFree ? plan : t(`planWithPeriod.${account.billingPeriod}`, { plan })}
      onPress={onPress}
    />
  );
}
