import type { PropsWithChildren } from 'react';

/** On a phone, the root's last child is drawn over every screen. */
export function Topmost({ children }: PropsWithChildren) {
  return children;
}
