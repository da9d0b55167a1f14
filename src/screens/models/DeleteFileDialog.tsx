import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { useFormatters } from '@/hooks/useFormatters';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { ModelFileRole } from '@/types/localModel';

interface DeleteFileDialogProps {
  isOpen: boolean;
  modelId: string;
  fileRole: ModelFileRole;
  name: string;
  bytes: number;
  onDelete?: () => void;
  onClose: () => void;
}

export function DeleteFileDialog(props: DeleteFileDialogProps): ReactElement {
  const { isOpen, modelId, fileRole, name, bytes, onDelete, onClose } = props;
  const { t } = useTranslation(['models', 'common']);
  const { formatByteSize } = useFormatters();
  const { localModels } = useServices();
  const reportError = useReportError();

  function deleteFile(): void {
    onClose();
    onDelete?.();
    localModels.deleteFile(modelId, fileRole).catch(reportError);
  }

  return (
    <Dialog
      isOpen={isOpen}
      title={t(`delete.${fileRole}.title`, { name })}
      message={t(`delete.${fileRole}.message`, { size: formatByteSize(bytes) })}
      action={{ label: t('common:delete'), variant: 'destructive', onPress: deleteFile }}
      onClose={onClose}
    />
  );
}
