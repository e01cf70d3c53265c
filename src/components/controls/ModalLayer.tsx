import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

export type ModalLayerProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** Covers the window. The back button and the Escape key close it. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
