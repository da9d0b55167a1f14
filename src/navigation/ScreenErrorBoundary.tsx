import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

function CrashedScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backAction = { label: t('back'), onPress: () => navigation.goBack() };
  return (
    <Screen>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={t('crash.title')}
        description={t('crash.description')}
        action={{ label: t('crash.action'), icon: 'refresh', onPress: () => resetErrorBoundary() }}
        secondaryAction={navigation.canGoBack() ? backAction : undefined}
      />
    </Screen>
  );
}

/** Confines a rendering error to one screen. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}
