import { useNavigation } from '@react-navigation/native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { Artifact } from '@/types/artifact';

export interface ArtifactActions {
  /** Opens a PDF in the system viewer, and any other kind in the app. */
  openArtifact(artifact: Artifact): void;
  showArtifactScreen(artifact: Artifact): void;
  openExternally(artifact: Artifact): void;
  shareArtifact(artifact: Artifact): void;
  restoreFile(artifact: Artifact): void;
  isRestoring: boolean;
}

/** Returns what a user can do with a file. A failure appears in a toast. */
export function useArtifactActions(): ArtifactActions {
  const { artifacts } = useServices();
  const navigation = useNavigation();
  const reportError = useReportError();
  // Android throws if a share sheet is requested while one is opening.
  const systemSheet = useAsyncAction((open: () => Promise<void>) => open().catch(reportError));
  const restoration = useAsyncAction((id: string) => artifacts.restoreFile(id).catch(reportError));

  function openExternally(artifact: Artifact): void {
    void systemSheet.runAction(() => artifacts.openExternally(artifact));
  }

  function showArtifactScreen(artifact: Artifact): void {
    navigation.navigate('Artifact', { artifactId: artifact.id });
  }

  return {
    openExternally,
    showArtifactScreen,
    openArtifact: (artifact) =>
      artifact.kind === 'pdf' ? openExternally(artifact) : showArtifactScreen(artifact),
    shareArtifact: (artifact) =>
      void systemSheet.runAction(() => artifacts.shareArtifact(artifact)),
    restoreFile: (artifact) => void restoration.runAction(artifact.id),
    isRestoring: restoration.isPending,
  };
}
