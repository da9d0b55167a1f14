import type { MediaInput } from '@/services/artifacts/ArtifactService';
import type { DocumentCall } from '@/services/artifacts/FileCall';

import { addArtifact } from '../../services/artifacts/support/addArtifact';
import { createCall } from '../../services/artifacts/support/renderContent';
import { FRUITS } from '../../services/artifacts/support/sampleContent';
import type { TestServices } from '../../support/createTestServices';
import { pressButton } from '../../support/pressButton';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { openTab } from '../../support/userActions';

export const FRUIT_CALL = createCall('csv', FRUITS, 'fruits');

/** Launches the app with stored files, each in its own conversation, and opens the Files tab. */
export async function renderFiles(
  sources: (DocumentCall | MediaInput)[],
  afterStoring?: (services: TestServices) => unknown,
): Promise<RenderedApp> {
  const app = await renderApp({
    hasLocalProfile: true,
    async prepareServices(services) {
      services.adapters.pdf.printHtml = async () => new TextEncoder().encode('%PDF-');
      for (const source of sources) await addArtifact(services, source);
      await afterStoring?.(services);
    },
  });
  await openTab('Files');
  return app;
}

export function openFile(fileName: string): Promise<void> {
  return pressButton(new RegExp(`^${fileName},`));
}
