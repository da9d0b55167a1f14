import type { ReactElement } from 'react';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { Dialog } from '@/components/ui/Dialog';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

interface RevokeDialogProps {
  /** The dialog is open while this is set. */
  deviceId: string | undefined;
  title: string;
  message: string;
  actionLabel: string;
  onClose: () => void;
}

export function RevokeDialog(props: RevokeDialogProps): ReactElement {
  const { deviceId, title, message, actionLabel, onClose } = props;
  const { devices } = useServices();
  const revocation = useAsyncAction(async () => {
    if (deviceId) await devices.revokeDevice(deviceId);
    onClose();
  });

  function cancelRevocation(): void {
    revocation.clearFailure();
    onClose();
  }

  return (
    <Dialog
      isOpen={deviceId !== undefined}
      title={title}
      message={message}
      action={{
        label: actionLabel,
        variant: 'destructive',
        isLoading: revocation.isPending,
        onPress: () => revocation.runAction(),
      }}
      onClose={cancelRevocation}
    >
      <FailureBanner failure={revocation.failure} />
    </Dialog>
  );
}
