import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IntroCard } from '@/components/IntroCard';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';

export function LocalProfileCard(): ReactElement {
  const { t } = useTranslation(['account', 'common', 'errors']);
  const navigation = useNavigation();
  const hasServer = useServices().adapters.serverUrl !== null;
  return (
    <IntroCard
      icon="smartphone"
      tone="success"
      title={t('localProfile.title')}
      description={hasServer ? t('localProfile.description') : t('errors:server_not_configured')}
    >
      {hasServer && (
        <Button
          variant="tinted"
          size="small"
          label={t('common:signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </IntroCard>
  );
}
