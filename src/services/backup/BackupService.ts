import type { StoreApi } from 'zustand/vanilla';

export interface BackupState {
  /** `progress` is between 0 and 1. Null while idle. */
  operation: { type: 'export' | 'import'; progress: number } | null;
}

export interface ExportSummary {
  conversationCount: number;
}

export interface ImportSummary {
  /** Conversations that were added, or that gained messages. */
  importedCount: number;
  /** Conversations that this device already had in full. */
  skippedCount: number;
}

/** One operation runs at a time. Both throw a SatchelError on failure. */
export interface BackupService {
  store: StoreApi<BackupState>;
  /** Writes the archive and opens the share sheet. Throws `backup_empty` when there is nothing to export. */
  exportConversations(): Promise<ExportSummary>;
  /** Opens the file picker, and resolves to null if the user cancels. A failure changes nothing. */
  importConversations(): Promise<ImportSummary | null>;
}
