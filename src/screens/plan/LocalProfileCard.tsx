import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

export function LocalProfileCard(): ReactElement {
  const { t } = useTranslation(['plan', 'common', 'errors']);
  const navigation = useNavigation();
  const hasServer = useServices().adapters.serverUrl !== null;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon="smartphone" tone="success" />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {t('local.title')}
          </Text>
          <Text variant="caption" tone="secondary">
            {hasServer ? t('local.description') : t('errors:server_not_configured')}
          </Text>
        </View>
      </View>
      {hasServer && (
        <Button
          variant="tinted"
          size="small"
          label={t('common:signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Card>
  );
}
