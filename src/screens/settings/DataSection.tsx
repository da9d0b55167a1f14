import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveDialog } from '@/components/forms/DestructiveDialog';
import { CardGroup } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import type { ExportSummary, ImportSummary } from '@/services/backup/BackupService';
import { deleteQuarantinedData, hasQuarantinedData } from '@/services/recovery/quarantine';

import { BackupRow } from './BackupRow';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SettingsRow } from './SettingsRow';

interface OperationRowProps {
  /** Only the latest operation shows its outcome, so that the screen has one banner. */
  isLatest: boolean;
  onStart: () => void;
}

function ExportRow({ isLatest, onStart }: OperationRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { backup } = useServices();
  const [summary, setSummary] = useState<ExportSummary | null>(null);
  const { runAction, failure } = useAsyncAction(async () => {
    onStart();
    setSummary(null);
    setSummary(await backup.exportConversations());
  });
  const resultText = summary && t('export.done', { count: summary.conversationCount });
  return (
    <BackupRow
      type="export"
      resultText={isLatest ? resultText : null}
      failure={isLatest ? failure : null}
      onPress={runAction}
    />
  );
}

function ImportRow({ isLatest, onStart }: OperationRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { backup } = useServices();
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const { runAction, failure } = useAsyncAction(async () => {
    onStart();
    setSummary(null);
    setSummary(await backup.importConversations());
  });

  function describeImport({ importedCount, skippedCount }: ImportSummary): string {
    if (importedCount === 0) return t('import.nothingNew');
    const importedText = t('import.done', { count: importedCount });
    if (skippedCount === 0) return importedText;
    return `${importedText} ${t('import.skipped', { count: skippedCount })}`;
  }

  const resultText = summary && describeImport(summary);
  return (
    <BackupRow
      type="import"
      resultText={isLatest ? resultText : null}
      failure={isLatest ? failure : null}
      onPress={runAction}
    />
  );
}

/** Checks again whenever `revision` changes. */
function useHasQuarantinedData(revision: number): boolean {
  const { files } = useServices().adapters;
  const checkQuarantine = useCallback(() => hasQuarantinedData(files), [files]);
  const result = useAsyncValue(checkQuarantine, revision);
  return result.status === 'ready' && result.value;
}

export function DataSection(): ReactElement {
  const { t } = useTranslation(['settings', 'account', 'common']);
  const navigation = useNavigation();
  const account = useAccount();
  const { files } = useServices().adapters;
  const [openDialog, setOpenDialog] = useState<'account' | 'quarantine' | null>(null);
  const [quarantineRevision, setQuarantineRevision] = useState(0);
  const hasQuarantine = useHasQuarantinedData(quarantineRevision);
  const [latestOperation, setLatestOperation] = useState<'export' | 'import' | null>(null);

  // Both dialogs can delete the quarantine.
  function closeDialog(): void {
    setOpenDialog(null);
    setQuarantineRevision((revision) => revision + 1);
  }

  return (
    <>
      <SectionLabel>{t('sections.data')}</SectionLabel>
      <CardGroup>
        <ExportRow
          isLatest={latestOperation === 'export'}
          onStart={() => setLatestOperation('export')}
        />
        <ImportRow
          isLatest={latestOperation === 'import'}
          onStart={() => setLatestOperation('import')}
        />
        <SettingsRow
          icon="shield"
          tone="success"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {hasQuarantine && (
          <SettingsRow
            icon="delete-sweep"
            tone="danger"
            title={t('quarantine.action')}
            onPress={() => setOpenDialog('quarantine')}
          />
        )}
        {account && (
          <SettingsRow
            icon="delete-outline"
            tone="danger"
            title={t('account:deletion.action')}
            onPress={() => setOpenDialog('account')}
          />
        )}
      </CardGroup>
      <DestructiveDialog
        isOpen={openDialog === 'quarantine'}
        title={t('quarantine.title')}
        message={t('quarantine.message')}
        actionLabel={t('common:delete')}
        onConfirm={() => deleteQuarantinedData(files)}
        onClose={closeDialog}
      />
      {account && (
        <DeleteAccountDialog
          account={account}
          isOpen={openDialog === 'account'}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
