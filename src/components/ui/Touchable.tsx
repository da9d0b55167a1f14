import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends PressableProps {
  /** The accessible name. */
  label: string;
}

/** The base of every control: a role, a name and pressed feedback. State goes in `aria-*` props. */
export function Touchable({
  label,
  role = 'button',
  className,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={clsx('active:opacity-60', className)}
      {...props}
    />
  );
}
