import type { PropsWithChildren } from 'hono/jsx';
import { Icon } from './icon.js';

export function Banner({ isError, children }: PropsWithChildren<{ isError?: boolean }>) {
  return (
    <div class={isError ? 'banner danger' : 'banner'} role={isError ? 'alert' : undefined}>
      <Icon name={isError ? 'error' : 'info'} />
      <span>{children}</span>
    </div>
  );
}
