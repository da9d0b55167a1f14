import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_APPEARANCES } from '@/components/artifacts/KindTile';
import { useArtifactActions } from '@/components/artifacts/useArtifactActions';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useFormatters } from '@/hooks/useFormatters';
import { loadDocumentView } from '@/services/artifacts/loadDocumentView';
import type { ArtifactWithContent, DocumentKind } from '@/types/artifact';

import { SlidesViewer } from './slides/SlidesViewer';
import { TableViewer } from './table/TableViewer';
import { TextViewer } from './TextViewer';
import { UnreadableFile } from './UnreadableFile';

interface DocumentViewerProps {
  artifact: ArtifactWithContent;
  kind: DocumentKind;
}

export function DocumentViewer({ artifact, kind }: DocumentViewerProps): ReactElement {
  const { t } = useTranslation('files');
  const { locale } = useFormatters();
  const { openExternally } = useArtifactActions();
  const { content, fileName } = artifact;
  const loadView = useCallback(
    () => loadDocumentView(kind, content, locale),
    [kind, content, locale],
  );
  const result = useAsyncValue(loadView);
  if (result.status === 'loading') return <LoadingState label={t('viewer.opening')} />;
  if (result.status === 'failed') return <UnreadableFile artifact={artifact} />;

  const view = result.value;
  switch (view.type) {
    case 'tables':
      return <TableViewer fileName={fileName} tables={view.tables} />;
    case 'text':
      return <TextViewer sections={view.sections} />;
    case 'slides':
      return <SlidesViewer deck={view.deck} outline={view.outline} />;
    case 'external':
      return (
        <EmptyState
          {...KIND_APPEARANCES.pdf}
          title={fileName}
          description={t('viewer.pdfDescription')}
          action={{
            label: t('viewer.openPdf'),
            icon: 'open-in-new',
            onPress: () => openExternally(artifact),
          }}
        />
      );
  }
}
