import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { Dialog } from '@/components/ui/Dialog';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { deleteQuarantinedData } from '@/services/recovery/quarantine';

interface DeleteQuarantineDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteQuarantineDialog(props: DeleteQuarantineDialogProps): ReactElement {
  const { isOpen, onClose } = props;
  const { t } = useTranslation(['settings', 'common']);
  const { files } = useServices().adapters;
  const deletion = useAsyncAction(async () => {
    await deleteQuarantinedData(files);
    onClose();
  });

  function cancelDeletion(): void {
    deletion.clearFailure();
    onClose();
  }

  return (
    <Dialog
      isOpen={isOpen}
      title={t('quarantine.title')}
      message={t('quarantine.message')}
      action={{
        label: t('common:delete'),
        variant: 'destructive',
        isLoading: deletion.isPending,
        onPress: () => deletion.runAction(),
      }}
      onClose={cancelDeletion}
    >
      <FailureBanner failure={deletion.failure} />
    </Dialog>
  );
}
