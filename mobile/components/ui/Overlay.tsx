import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

export interface OverlayProps {
  label: string;
  /** Android's back button, or Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** A see-through modal over the whole window, system bars included. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A browser's modal ignores the keyboard for as long as it animates.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      {children}
    </Modal>
  );
}
