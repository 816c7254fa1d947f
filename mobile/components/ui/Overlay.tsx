import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

export interface OverlayProps {
  label: string;
  /** Android's back button, or Escape. */
  onClose: () => void;
  children: ReactNode;
}

type Layer = (covered: boolean) => void;
let layers: Layer[] = [];

function restack(next: Layer[]): void {
  layers = next;
  for (const layer of layers) layer(layer !== layers.at(-1));
}

/** Whether another overlay has opened above this one. */
function useCovered(): boolean {
  const [covered, setCovered] = useState(false);
  useEffect(() => {
    restack([...layers, setCovered]);
    return () => restack(layers.filter((layer) => layer !== setCovered));
  }, []);
  return covered;
}

/** A see-through modal over the whole window, system bars included. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const covered = useCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // In a browser only the top one is a dialog, so screen readers must skip the rest.
      aria-hidden={covered}
      // A browser's modal ignores the keyboard for as long as it animates.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      {children}
    </Modal>
  );
}
