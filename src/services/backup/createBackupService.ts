import { lightFormat } from 'date-fns/lightFormat';
import { createStore } from 'zustand/vanilla';

import type { ConversationUpdates } from '@/services/chat/ConversationService';
import type { PresetService } from '@/services/chat/PresetService';
import type { ServiceContext } from '@/services/ServiceContext';
import { SatchelError } from '@/types/SatchelError';

import type { BackupService, BackupState, ExportSummary, ImportSummary } from './BackupService';

export interface BackupDependencies {
  conversations: Pick<ConversationUpdates, 'refreshAllConversations'>;
  presets: Pick<PresetService, 'refreshPresets'>;
}

const EXPORT_PATH = 'tmp/export.zip';
const IMPORT_PATH = 'tmp/import.zip';
const ZIP_MIME_TYPE = 'application/zip';
/** Android's providers report a ZIP file as any of these. */
const PICKER_MIME_TYPES = [
  ZIP_MIME_TYPE,
  'application/x-zip-compressed',
  'application/octet-stream',
];
const PROGRESS_STEP_COUNT = 100;

/** The archive modules load on first use, because fflate builds its tables when it is evaluated. */
export function createBackupService(
  context: ServiceContext,
  { conversations, presets }: BackupDependencies,
): BackupService {
  const { files, lifecycle, pickers, sharing } = context.adapters;
  const store = createStore<BackupState>(() => ({ operation: null }));

  async function runOperation<T>(
    type: 'export' | 'import',
    run: (onProgress: (progress: number) => void) => Promise<T>,
  ): Promise<T> {
    const runningType = store.getState().operation?.type;
    if (runningType) throw new SatchelError('backup_busy', `Operation ${runningType} is running`);

    function reportProgress(exactProgress: number): void {
      const progress = Math.floor(exactProgress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      if (progress === store.getState().operation?.progress) return;
      store.setState({ operation: { type, progress } });
    }

    const releaseWakeLock = lifecycle.acquireWakeLock();
    reportProgress(0);
    try {
      return await run(reportProgress);
    } finally {
      releaseWakeLock();
      store.setState({ operation: null });
    }
  }

  async function exportConversations(): Promise<ExportSummary> {
    const summary = await runOperation('export', async (onProgress) => {
      // The receiving app may read an export later, so it stays until the next export or launch.
      await files.deletePath(EXPORT_PATH);
      try {
        const { exportArchive } = await import('./exportArchive');
        return await exportArchive(context, EXPORT_PATH, onProgress);
      } catch (error) {
        await files.deletePath(EXPORT_PATH);
        throw error;
      }
    });
    const fileName = `satchel-${lightFormat(Date.now(), 'yyyy-MM-dd')}.zip`;
    await sharing.shareFile({ uri: files.getUri(EXPORT_PATH), fileName, mimeType: ZIP_MIME_TYPE });
    return summary;
  }

  async function importConversations(): Promise<ImportSummary | null> {
    const pickedFile = await pickers.pickFile(PICKER_MIME_TYPES);
    if (!pickedFile) return null;
    return runOperation('import', async (onProgress) => {
      try {
        await files.importFile(pickedFile.uri, IMPORT_PATH);
        const { importArchive } = await import('./importArchive');
        const summary = await importArchive(context, IMPORT_PATH, onProgress);
        await Promise.all([presets.refreshPresets(), conversations.refreshAllConversations()]);
        return summary;
      } finally {
        await files.deletePath(IMPORT_PATH);
      }
    });
  }

  return { store, exportConversations, importConversations };
}
