import { useState, type ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import type { Adapters } from '@/adapters/Adapters';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ToastProvider } from '@/components/ui/Toast';
import { useFormatters } from '@/hooks/useFormatters';
import { useReportError } from '@/hooks/useReportError';
import { createI18n, resolveLocale } from '@/i18n/createI18n';
import { AppTheme } from '@/theme/AppTheme';
import type { Failure } from '@/types/SatchelError';

import { StartAgainButton } from './StartAgainButton';

interface RecoveryScreenProps {
  adapters: Adapters;
  failure: Failure;
  onRetry: () => void;
}

function RecoveryContent({ adapters, failure, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { translateFailure } = useFormatters();
  const reportError = useReportError();

  function shareDatabase(): void {
    const file = {
      uri: adapters.sqlite.getUri(),
      fileName: 'satchel.db',
      mimeType: 'application/vnd.sqlite3',
    };
    adapters.sharing.shareFile(file).catch(reportError);
  }

  return (
    <Screen>
      <EmptyState
        icon="storage"
        tone="danger"
        title={t('recovery.title')}
        description={translateFailure(failure)}
        action={{ label: t('recovery.retry'), icon: 'refresh', onPress: onRetry }}
        secondaryAction={{ label: t('recovery.saveCopy'), onPress: shareDatabase }}
      >
        {failure.code === 'database_corrupt' && (
          <StartAgainButton adapters={adapters} onDatabaseReplaced={onRetry} />
        )}
      </EmptyState>
    </Screen>
  );
}

/** Replaces the app when its services cannot start, so it mounts its own providers. */
export function RecoveryScreen(props: RecoveryScreenProps): ReactElement {
  const [i18n] = useState(() => createI18n(resolveLocale(null, props.adapters.device.getLocale())));
  return (
    <I18nextProvider i18n={i18n}>
      <AppTheme preference="system">
        <ToastProvider>
          <RecoveryContent {...props} />
        </ToastProvider>
      </AppTheme>
    </I18nextProvider>
  );
}
