import type { PropsWithChildren } from 'react';
import { createPortal } from 'react-dom';

/** Stands above dialogs too, which the browser draws outside the app's root. */
export function Topmost({ children }: PropsWithChildren) {
  return createPortal(<div className="fixed inset-x-0 top-0 z-[10000]">{children}</div>, document.body);
}
