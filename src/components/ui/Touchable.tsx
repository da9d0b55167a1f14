import type { ReactElement } from 'react';

import { FadingPressable, type FadingPressableProps } from './FadingPressable';

export interface TouchableProps extends FadingPressableProps {
  /** The accessible name. */
  label: string;
}

/** The base of every control: a role, a name and pressed feedback. State goes in `aria-*` props. */
export function Touchable({ label, role = 'button', ...props }: TouchableProps): ReactElement {
  return <FadingPressable role={role} aria-label={label} {...props} />;
}
