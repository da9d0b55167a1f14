import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { Failure } from '@/types/SatchelError';

interface FailureBannerProps extends Pick<BannerProps, 'action' | 'className'> {
  failure: Failure | null;
}

/** Renders nothing while `failure` is null. */
export function FailureBanner({ failure, ...props }: FailureBannerProps): ReactElement | null {
  const { translateFailure } = useFormatters();
  const text = failure ? translateFailure(failure) : undefined;
  useAnnouncement(text);
  if (text === undefined) return null;
  return <Banner tone="danger" icon="error-outline" text={text} {...props} />;
}
