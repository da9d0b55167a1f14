import type { ReactElement } from 'react';

import { Text } from './Text';

/** Includes the space above and below it. */
export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="label"
      tone="secondary"
      className="px-1 pb-2 pt-5 uppercase"
      style={{ letterSpacing: 0.4 }}
    >
      {children}
    </Text>
  );
}
