import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { holdBack } from '@/services/pageGuard';

export interface OverlayProps {
  label: string;
  /** Back on Android or in a browser, or Escape. */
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
  const [isOverAnother] = useState(() => layers.length > 0);

  const close = useEffectEvent(onClose);
  useEffect(() => holdBack(() => close()), []);

  // A keyboard that is open already would cover it. In a browser the focus moves by itself.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  // iOS presents no modal beside another, and of two nested ones that close together one stays.
  if (Platform.OS === 'ios' && isOverAnother) {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // In a browser only the top one is a dialog, so screen readers must skip the rest.
      aria-hidden={Platform.OS === 'web' && covered}
      // A browser's modal ignores the keyboard for as long as it animates.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      {children}
    </Modal>
  );
}
