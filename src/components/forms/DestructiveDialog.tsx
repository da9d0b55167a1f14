import type { ReactElement } from 'react';

import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { FailureBanner } from './FailureBanner';

interface DestructiveDialogProps extends Pick<
  DialogProps,
  'isOpen' | 'title' | 'message' | 'onClose'
> {
  actionLabel: string;
  onConfirm: () => Promise<void>;
}

/** Closes when `onConfirm` resolves, and stays open with the failure when it rejects. */
export function DestructiveDialog(props: DestructiveDialogProps): ReactElement {
  const { actionLabel, onConfirm, onClose, ...dialogProps } = props;
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  function cancelAction(): void {
    confirmation.clearFailure();
    onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      action={{
        label: actionLabel,
        variant: 'destructive',
        isLoading: confirmation.isPending,
        onPress: () => confirmation.runAction(),
      }}
      onClose={cancelAction}
    >
      <FailureBanner failure={confirmation.failure} />
    </Dialog>
  );
}
