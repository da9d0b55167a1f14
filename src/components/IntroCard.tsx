import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { CardHeader } from './CardHeader';
import { Card } from './ui/Card';

type IntroCardProps = ComponentProps<typeof CardHeader> & { children?: ReactNode };

/** A card that explains a feature above its controls. */
export function IntroCard({ children, ...headerProps }: IntroCardProps): ReactElement {
  return (
    <Card className="gap-4 p-4">
      <CardHeader {...headerProps} />
      {children}
    </Card>
  );
}
