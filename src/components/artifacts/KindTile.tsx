import type { ReactElement } from 'react';

import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import type { ArtifactKind } from '@/types/artifact';

export const KIND_APPEARANCES: Record<ArtifactKind, Required<Omit<IconTileProps, 'size'>>> = {
  pdf: { icon: 'picture-as-pdf', tone: 'danger' },
  xlsx: { icon: 'table-chart', tone: 'success' },
  csv: { icon: 'grid-on', tone: 'success' },
  docx: { icon: 'description', tone: 'accent' },
  pptx: { icon: 'slideshow', tone: 'warning' },
  image: { icon: 'image', tone: 'violet' },
  audio: { icon: 'music-note', tone: 'violet' },
  video: { icon: 'movie', tone: 'violet' },
};

interface KindTileProps {
  kind: ArtifactKind;
  size?: IconTileProps['size'];
}

export function KindTile({ kind, size }: KindTileProps): ReactElement {
  return <IconTile {...KIND_APPEARANCES[kind]} size={size} />;
}
