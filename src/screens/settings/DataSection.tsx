import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { ExportSummary, ImportSummary } from '@/services/backup/BackupService';

import { BackupRow } from './BackupRow';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SettingsRow } from './SettingsRow';

function ExportRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { backup } = useServices();
  const [summary, setSummary] = useState<ExportSummary | null>(null);
  const { runAction, failure } = useAsyncAction(async () => {
    setSummary(null);
    setSummary(await backup.exportConversations());
  });
  const resultText = summary && t('export.done', { count: summary.conversationCount });
  return <BackupRow type="export" resultText={resultText} failure={failure} onPress={runAction} />;
}

function ImportRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { backup } = useServices();
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const { runAction, failure } = useAsyncAction(async () => {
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
  return <BackupRow type="import" resultText={resultText} failure={failure} onPress={runAction} />;
}

export function DataSection(): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const navigation = useNavigation();
  const account = useAccount();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <>
      <SectionLabel>{t('sections.data')}</SectionLabel>
      <CardGroup>
        <ExportRow />
        <ImportRow />
        <SettingsRow
          icon="shield"
          tone="success"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {account && (
          <SettingsRow
            icon="delete-outline"
            tone="danger"
            title={t('account:deletion.action')}
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        )}
      </CardGroup>
      {account && (
        <DeleteAccountDialog
          account={account}
          isOpen={isDeleteDialogOpen}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}
