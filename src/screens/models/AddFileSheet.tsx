import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { DownloadSource, ModelFileRole } from '@/types/localModel';

import { DownloadReview } from './DownloadReview';

interface AddFileSheetProps {
  isOpen: boolean;
  fileRole: ModelFileRole;
  onDownload: (source: DownloadSource) => void;
  onImport: () => Promise<unknown>;
  onClose: () => void;
}

/** Adds a GGUF file from a link or from the device's files. A typed link is kept until it is used. */
export function AddFileSheet(props: AddFileSheetProps): ReactElement {
  const { isOpen, fileRole, onDownload, onImport, onClose } = props;
  const { t } = useTranslation('models');
  const { translateFailure } = useFormatters();
  const { localModels } = useServices();
  const reportError = useReportError();
  const [url, setUrl] = useState('');
  const [source, setSource] = useState<DownloadSource | null>(null);
  const isImportChosen = useRef(false);
  const inspection = useAsyncAction(async () => setSource(await localModels.inspectUrl(url)));

  function changeUrl(text: string): void {
    setUrl(text);
    inspection.clearFailure();
  }

  function confirmDownload(confirmedSource: DownloadSource): void {
    onDownload(confirmedSource);
    setUrl('');
    onClose();
  }

  function chooseImport(): void {
    isImportChosen.current = true;
    onClose();
  }

  function handleClosed(): void {
    setSource(null);
    if (isImportChosen.current) onImport().catch(reportError);
    isImportChosen.current = false;
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(`add.${fileRole}.title`)}
      onClose={onClose}
      onClosed={handleClosed}
    >
      {source ? (
        <DownloadReview
          source={source}
          fileRole={fileRole}
          onConfirm={() => confirmDownload(source)}
          onBack={() => setSource(null)}
        />
      ) : (
        <View className="gap-3">
          <TextField
            label={t(`add.${fileRole}.url`)}
            placeholder="https://"
            hint={t(`add.${fileRole}.hint`)}
            error={inspection.failure ? translateFailure(inspection.failure) : undefined}
            icon="link"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            value={url}
            onChangeText={changeUrl}
            onSubmitEditing={() => void inspection.runAction()}
          />
          <Button
            label={t('add.continue')}
            isLoading={inspection.isPending}
            onPress={() => void inspection.runAction()}
          />
          <Card className="mt-2">
            <ListRow
              leading={<IconTile icon="folder-open" />}
              title={t('add.import')}
              subtitle={t('add.importHint')}
              onPress={chooseImport}
            />
          </Card>
        </View>
      )}
    </Sheet>
  );
}
