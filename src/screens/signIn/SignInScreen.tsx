import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { LoadingState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useServices } from '@/hooks/useServices';
import type { Failure } from '@/types/SatchelError';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { OfflineOnlyStep } from './OfflineOnlyStep';
import { PasswordStep } from './PasswordStep';
import { SignInHero } from './SignInHero';
import { useSignInLink } from './useSignInLink';

type Step = 'email' | 'password' | 'code';

const SESSION_EXPIRED: Failure = { code: 'session_expired' };

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { account, adapters } = useServices();
  const isUpgrade = useStore(account.store, (state) => state.status === 'local');
  const isSessionExpired = useStore(account.store, (state) => state.isSessionExpired);
  const [{ step, email }, setProgress] = useState({ step: 'email' as Step, email: '' });
  const linkSignIn = useSignInLink();

  function showStep(nextStep: Step, nextEmail: string): void {
    linkSignIn.clearFailure();
    setProgress({ step: nextStep, email: nextEmail });
  }

  useHardwareBack(step !== 'email', () => showStep('email', email));

  if (linkSignIn.isPending) {
    return (
      <Screen>
        <LoadingState label={t('signIn.signingIn')} />
      </Screen>
    );
  }

  return (
    <Screen>
      <View className="h-11 flex-row px-2">
        {step !== 'email' && (
          <IconButton
            icon="arrow-back"
            label={t('common:back')}
            onPress={() => showStep('email', email)}
          />
        )}
        <View className="flex-1" />
        {isUpgrade && (
          <IconButton
            icon="close"
            variant="inset"
            label={t('common:close')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <ScreenScroll>
        <View className="w-full max-w-md grow self-center px-2 md:justify-center">
          {step === 'email' ? (
            <View className="grow justify-between gap-8 md:grow-0">
              <SignInHero isUpgrade={isUpgrade} />
              {adapters.serverUrl === null ? (
                <OfflineOnlyStep isUpgrade={isUpgrade} />
              ) : (
                <EmailStep
                  initialEmail={email}
                  isUpgrade={isUpgrade}
                  notice={linkSignIn.failure ?? (isSessionExpired ? SESSION_EXPIRED : null)}
                  onLinkSent={(sentEmail) => showStep('code', sentEmail)}
                  onUsePassword={(typedEmail) => showStep('password', typedEmail)}
                />
              )}
            </View>
          ) : (
            <FailureBanner failure={linkSignIn.failure} className="mb-3" />
          )}
          {step === 'code' && <CodeStep email={email} />}
          {step === 'password' && (
            <PasswordStep
              initialEmail={email}
              onUseLink={(typedEmail) => showStep('email', typedEmail)}
            />
          )}
        </View>
      </ScreenScroll>
    </Screen>
  );
}
