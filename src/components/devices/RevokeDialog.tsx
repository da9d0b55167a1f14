import type { ReactElement } from 'react';

import { DestructiveDialog } from '@/components/forms/DestructiveDialog';
import { useServices } from '@/hooks/useServices';

interface RevokeDialogProps {
  /** The dialog is open while this is set. */
  deviceId: string | undefined;
  title: string;
  message: string;
  actionLabel: string;
  onClose: () => void;
}

export function RevokeDialog({ deviceId, ...dialogProps }: RevokeDialogProps): ReactElement {
  const { devices } = useServices();

  async function revokeDevice(): Promise<void> {
    if (deviceId) await devices.revokeDevice(deviceId);
  }

  return (
    <DestructiveDialog {...dialogProps} isOpen={deviceId !== undefined} onConfirm={revokeDevice} />
  );
}
