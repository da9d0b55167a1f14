import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferRow } from '@/components/localModels/TransferRow';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { LocalModel } from '@/types/localModel';

import { AddFileSheet } from './AddFileSheet';
import { DeleteFileDialog } from './DeleteFileDialog';

/** A model's optional second file, which lets it read images. */
export function ProjectorRow({ model }: { model: LocalModel }): ReactElement {
  const { t } = useTranslation('models');
  const { formatByteSize } = useFormatters();
  const { localModels } = useServices();
  const [overlay, setOverlay] = useState<'add' | 'delete' | null>(null);
  const { id, name, projector } = model;
  const bytes = projector?.bytes ?? 0;
  const isReady = projector?.status.state === 'ready';

  return (
    <>
      {!projector && (
        <ListRow
          leading={<IconTile icon="visibility" tone="neutral" />}
          title={t('projector.add')}
          subtitle={t('projector.addHint')}
          onPress={() => setOverlay('add')}
        />
      )}
      {projector && !isReady && <TransferRow modelId={id} fileRole="projector" />}
      {isReady && (
        <ListRow
          leading={<IconTile icon="visibility" tone="success" />}
          title={t('projector.name')}
          subtitle={formatByteSize(bytes)}
          trailing={
            <IconButton
              icon="delete-outline"
              tone="secondary"
              label={t('projector.delete')}
              onPress={() => setOverlay('delete')}
            />
          }
        />
      )}
      <AddFileSheet
        isOpen={overlay === 'add'}
        fileRole="projector"
        onDownload={(source) => localModels.downloadProjector(id, source)}
        onImport={() => localModels.importProjector(id)}
        onClose={() => setOverlay(null)}
      />
      <DeleteFileDialog
        isOpen={overlay === 'delete'}
        modelId={id}
        fileRole="projector"
        name={name}
        bytes={bytes}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}
