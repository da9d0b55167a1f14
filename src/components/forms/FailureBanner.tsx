import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import type { Failure } from '@/types/AppError';

interface FailureBannerProps extends Pick<BannerProps, 'action' | 'className'> {
  failure: Failure | null;
}

/** Renders nothing while `failure` is null. */
export function FailureBanner({ failure, ...props }: FailureBannerProps): ReactElement | null {
  const { translateFailure } = useFormatters();
  if (!failure) return null;
  return <Banner tone="danger" icon="error-outline" text={translateFailure(failure)} {...props} />;
}
