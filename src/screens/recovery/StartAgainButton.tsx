import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Adapters } from '@/adapters/Adapters';
import { FailureBanner } from '@/components/forms/FailureBanner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { quarantineDatabase } from '@/services/recovery/quarantine';

interface StartAgainButtonProps {
  adapters: Adapters;
  onDatabaseReplaced: () => void;
}

/** Replaces a corrupt database with an empty one, after a confirmation. */
export function StartAgainButton({
  adapters,
  onDatabaseReplaced,
}: StartAgainButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const replacement = useAsyncAction(async () => {
    await quarantineDatabase(adapters);
    setIsConfirming(false);
    onDatabaseReplaced();
  });

  function closeDialog(): void {
    // Try again must stay disabled while the files move.
    if (replacement.isPending) return;
    replacement.clearFailure();
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        variant="plain"
        label={t('recovery.startAgainButton')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        title={t('recovery.startAgainTitle')}
        message={t('recovery.startAgainMessage')}
        action={{
          label: t('recovery.startAgain'),
          variant: 'destructive',
          isLoading: replacement.isPending,
          onPress: () => replacement.runAction(),
        }}
        onClose={closeDialog}
      >
        <FailureBanner failure={replacement.failure} />
      </Dialog>
    </>
  );
}
