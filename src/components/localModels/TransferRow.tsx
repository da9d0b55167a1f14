import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocalModel } from '@/hooks/useLocalModel';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { ModelFile, ModelFileRole, ModelFileStatus } from '@/types/localModel';

import { useDownloadConfirmation } from './useDownloadConfirmation';
import { useTransferText } from './useTransferText';

const TILES: Record<ModelFileStatus['state'], IconTileProps> = {
  downloading: { icon: 'download', tone: 'accent' },
  paused: { icon: 'download', tone: 'neutral' },
  failed: { icon: 'error-outline', tone: 'danger' },
  ready: { icon: 'check', tone: 'success' },
};

interface TransferRowProps {
  modelId: string;
  fileRole: ModelFileRole;
}

interface FileProps extends TransferRowProps {
  name: string;
  file: ModelFile;
}

interface TransferControlsProps extends FileProps {
  receivedBytes: number;
  /** False for an import and during verification. */
  isPausable: boolean;
}

function TransferControls(props: TransferControlsProps): ReactElement {
  const { modelId, fileRole, name, file, receivedBytes, isPausable } = props;
  const { t } = useTranslation('models');
  const { localModels } = useServices();
  const reportError = useReportError();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const { requestDownload, dialogProps } = useDownloadConfirmation(
    { name, bytes: file.bytes === null ? null : file.bytes - receivedBytes, fit: null },
    () => localModels.resumeDownload(modelId, fileRole),
  );
  const { state } = file.status;
  const isImport = file.url === null;
  const hasFailed = state === 'failed';
  // receivedBytes lags behind a running transfer and stays 0 for an import.
  const requiresConfirmation = !hasFailed || receivedBytes > 0;
  const deleteFile = (): void => void localModels.deleteFile(modelId, fileRole).catch(reportError);

  return (
    <View className="-mr-1 flex-row">
      {isPausable && state === 'downloading' && (
        <IconButton
          variant="inset"
          icon="pause"
          label={t('transfer.pause', { name })}
          onPress={() => void localModels.pauseDownload(modelId, fileRole)}
        />
      )}
      {!isImport && state !== 'downloading' && (
        <IconButton
          variant="inset"
          icon={hasFailed ? 'refresh' : 'play-arrow'}
          label={t(hasFailed ? 'transfer.retry' : 'transfer.resume', { name })}
          onPress={requestDownload}
        />
      )}
      <IconButton
        variant="inset"
        icon="close"
        label={t(hasFailed ? 'transfer.remove' : 'transfer.cancel', { name })}
        onPress={requiresConfirmation ? () => setIsConfirmingCancel(true) : deleteFile}
      />
      <Dialog {...dialogProps} />
      <Dialog
        isOpen={isConfirmingCancel}
        title={t(isImport ? 'transfer.cancelImportTitle' : 'transfer.cancelTitle')}
        message={t(isImport ? 'transfer.cancelImportMessage' : 'transfer.cancelMessage', { name })}
        cancelLabel={t('transfer.keep')}
        action={{ label: t('transfer.discard'), variant: 'destructive', onPress: deleteFile }}
        onClose={() => setIsConfirmingCancel(false)}
      />
    </View>
  );
}

function FileTransfer(props: FileProps): ReactElement {
  const { name, file } = props;
  const { t } = useTranslation('models');
  const { localModels } = useServices();
  const progress = useStore(localModels.transferStore, (state) => state[file.path]);
  const { summary, note } = useTransferText(file, progress);
  const { state } = file.status;
  const receivedBytes = progress?.receivedBytes ?? 0;
  const isDownloadPhase = file.url !== null && progress?.phase !== 'verifying';
  const fraction = isDownloadPhase && file.bytes ? receivedBytes / file.bytes : null;
  const hasBar = state === 'downloading' || (state === 'paused' && fraction !== null);
  const hasFailed = state === 'failed';
  const isSummaryBelow = useIsNarrow() && hasFailed;
  const summaryText = (
    <Text
      role={hasFailed ? 'alert' : undefined}
      variant="caption"
      tone={hasFailed ? 'danger' : 'secondary'}
      isTabular={state === 'downloading'}
    >
      {summary}
    </Text>
  );

  return (
    <View className="gap-2 px-3.5 py-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...TILES[state]} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          {!isSummaryBelow && summaryText}
        </View>
        <TransferControls {...props} receivedBytes={receivedBytes} isPausable={isDownloadPhase} />
      </View>
      {isSummaryBelow && summaryText}
      {hasBar && (
        <ProgressBar
          label={t('transfer.progress', { name })}
          progress={fraction}
          tone={state === 'paused' ? 'outline' : 'primary'}
        />
      )}
      {note && (
        <Text variant="caption" tone="secondary" isTabular>
          {note}
        </Text>
      )}
    </View>
  );
}

/** A model file that is being downloaded or imported, is paused, or has failed. */
export function TransferRow({ modelId, fileRole }: TransferRowProps): ReactElement | null {
  const { t } = useTranslation('models');
  const model = useLocalModel(modelId);
  const file = model?.[fileRole];
  if (!model || !file) return null;
  const name = fileRole === 'weights' ? model.name : t('projector.name');
  return <FileTransfer modelId={modelId} fileRole={fileRole} name={name} file={file} />;
}
