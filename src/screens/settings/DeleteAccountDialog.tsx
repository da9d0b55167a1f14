import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import { deleteQuarantinedData } from '@/services/recovery/quarantine';
import type { Account } from '@/types/account';

interface DeleteAccountDialogProps {
  account: Account;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteAccountDialog({
  account,
  isOpen,
  onClose,
}: DeleteAccountDialogProps): ReactElement {
  const { t } = useTranslation('account');
  const { account: accountService, adapters, usage, conversations } = useServices();
  const showToast = useToast();
  const reportError = useReportError();
  const [shouldEraseChats, setShouldEraseChats] = useState(false);

  async function eraseDeviceData(): Promise<void> {
    if (shouldEraseChats) {
      await conversations.deleteAllConversations();
      await deleteQuarantinedData(adapters.files);
    }
    await usage.deleteAccountEvents(account.id);
    showToast({ text: t('deletion.done') });
  }

  const deletion = useAsyncAction(async () => {
    await accountService.deleteAccount();
    // Sign-in has replaced this dialog by now, so a later failure needs a toast.
    await eraseDeviceData().catch(reportError);
  });

  function cancelDeletion(): void {
    deletion.clearFailure();
    setShouldEraseChats(false);
    onClose();
  }

  return (
    <Dialog
      isOpen={isOpen}
      title={t('deletion.title')}
      message={t('deletion.message', { email: account.email })}
      action={{
        label: t('deletion.action'),
        variant: 'destructive',
        isLoading: deletion.isPending,
        onPress: () => deletion.runAction(),
      }}
      onClose={cancelDeletion}
    >
      <Banner tone="warning" icon="storefront" text={t('deletion.subscriptionReminder')} />
      <Card>
        <ListRow
          title={t('deletion.eraseChats')}
          checkRole="checkbox"
          isChecked={shouldEraseChats}
          onPress={() => setShouldEraseChats(!shouldEraseChats)}
        />
      </Card>
      <FailureBanner failure={deletion.failure} />
    </Dialog>
  );
}
