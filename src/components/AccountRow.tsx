import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Account } from '@/types/account';

interface AccountRowProps {
  account: Account;
  /** Limits the address to one line. */
  isEmailTruncated?: boolean;
  onPress: () => void;
}

/** The account's initial, address and plan. */
export function AccountRow({ account, isEmailTruncated, onPress }: AccountRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const plan = t(`names.${account.plan}`);
  const planText =
    account.plan === 'free' ? plan : t(`planWithPeriod.${account.billingPeriod}`, { plan });
  return (
    <Touchable
      label={`${account.email}, ${planText}`}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-3"
    >
      <View className="size-[46px] items-center justify-center rounded-full bg-primary">
        <Text variant="heading" tone="on-primary" maxFontSizeMultiplier={1.2}>
          {account.email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text
          weight="semibold"
          numberOfLines={isEmailTruncated ? 1 : undefined}
          ellipsizeMode="middle"
        >
          {account.email}
        </Text>
        <Text variant="caption" tone="secondary">
          {planText}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}
