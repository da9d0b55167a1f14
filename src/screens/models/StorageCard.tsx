import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { listModelFiles } from '@/services/models/modelRecords';

interface DiskSpace {
  freeBytes: number;
  totalBytes: number;
}

/** Returns the bytes that models occupy, including partial downloads. */
function useModelBytes(): number {
  const { localModels } = useServices();
  const models = useStore(localModels.store, (state) => state.models);
  return useStore(localModels.transferStore, (progress) =>
    listModelFiles(models).reduce((total, { status, bytes, path }) => {
      const fileBytes = status.state === 'ready' ? bytes : progress[path]?.receivedBytes;
      return total + (fileBytes ?? 0);
    }, 0),
  );
}

/** Reads the disk space when the screen gains focus and after each change of a transfer. */
function useDiskSpace(): DiskSpace | null {
  const { adapters, localModels } = useServices();
  const [diskSpace, setDiskSpace] = useState<DiskSpace | null>(null);
  useFocusEffect(
    useCallback(() => {
      const readDiskSpace = (): void =>
        void adapters.files.getDiskSpace().then(setDiskSpace, console.error);
      readDiskSpace();
      return localModels.transferStore.subscribe(readDiskSpace);
    }, [adapters, localModels]),
  );
  return diskSpace;
}

function UsageBar({ modelBytes, space }: { modelBytes: number; space: DiskSpace }): ReactElement {
  const otherBytes = Math.max(0, space.totalBytes - space.freeBytes - modelBytes);
  const getStyle = (bytes: number) => ({ width: `${(100 * bytes) / space.totalBytes}%` as const });
  return (
    <>
      {modelBytes > 0 && (
        <View className="min-w-2 rounded-full bg-primary" style={getStyle(modelBytes)} />
      )}
      <View className="shrink rounded-full bg-outline opacity-60" style={getStyle(otherBytes)} />
    </>
  );
}

export function StorageCard(): ReactElement {
  const { t } = useTranslation('models');
  const { formatByteSize } = useFormatters();
  const modelBytes = useModelBytes();
  const space = useDiskSpace();
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="sheetTitle">{formatByteSize(modelBytes)}</Text>
        <Text variant="caption" tone="secondary" className="grow">
          {t('storage.inModels')}
        </Text>
        {space && (
          <Text variant="caption" tone="secondary">
            {t('storage.free', { size: formatByteSize(space.freeBytes) })}
          </Text>
        )}
      </View>
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-inset">
        {space && <UsageBar modelBytes={modelBytes} space={space} />}
      </View>
    </Card>
  );
}
