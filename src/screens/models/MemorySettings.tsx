import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ContextSizeControl } from '@/components/modelPicker/ContextSizeControl';
import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { Model } from '@/types/model';

export function MemorySettings({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation('models');
  const { localModels } = useServices();
  const loadedModel = useStore(localModels.runtimeStore, (state) => state.loadedModel);
  const unloading = useAsyncAction(() => localModels.unloadModel(model.id));
  const isCpuOnly = model.loadPolicy?.isCpuOnly ?? false;

  return (
    <CardGroup>
      <ContextSizeControl model={model} />
      <ListRow
        title={t('details.cpuOnly')}
        subtitle={t('details.cpuOnlyHint')}
        checkRole="checkbox"
        isChecked={isCpuOnly}
        onPress={() => localModels.updateLoadPolicy(model.id, { isCpuOnly: !isCpuOnly })}
      />
      {loadedModel?.id === model.id && (
        <ListRow
          title={t(loadedModel.isOnGpu ? 'details.loadedOnGpu' : 'details.loadedOnCpu')}
          trailing={
            <Button
              variant="tinted"
              size="small"
              label={t('details.unload')}
              isLoading={unloading.isPending}
              onPress={() => void unloading.runAction()}
            />
          }
        />
      )}
    </CardGroup>
  );
}
