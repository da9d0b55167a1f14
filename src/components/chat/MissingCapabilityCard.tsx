import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import type { Failure } from '@/types/SatchelError';
import { MEDIA_KINDS, type MediaKind } from '@/types/artifact';

import { NoticeCard } from './NoticeCard';

const MEDIA_ICONS: Record<MediaKind, IconName> = {
  image: 'image',
  audio: 'music-note',
  video: 'movie',
};

/** Returns the media kind that the model could not make, or undefined for any other failure. */
export function getMissingKind({ code, params }: Failure): MediaKind | undefined {
  if (code !== 'missing_capability') return undefined;
  return MEDIA_KINDS.find((kind) => kind === params?.kind);
}

interface MissingCapabilityCardProps {
  kind: MediaKind;
  onShowModels: () => void;
}

export function MissingCapabilityCard({
  kind,
  onShowModels,
}: MissingCapabilityCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const { translateFailure } = useFormatters();
  return (
    <NoticeCard
      icon={MEDIA_ICONS[kind]}
      tone="warning"
      title={translateFailure({ code: 'missing_capability', params: { kind } })}
      buttons={[{ label: t(`reply.showModels.${kind}`), variant: 'tinted', onPress: onShowModels }]}
    />
  );
}
