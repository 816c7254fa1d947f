import { useEffect, useEffectEvent, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { Point } from '../camera';
import type { CameraRig } from './cameraRig';
import { listenToDesktop } from './desktopInput';
import { createGestures } from './gestures';

interface Props {
  ref: RefObject<View | null>;
  rig: CameraRig;
  /** A tap on the ground, or Escape. */
  onDismiss: () => void;
  /** Where the ground was tapped, counted from the middle of the view. */
  onTap: (anchor: Point) => void;
  children: ReactNode;
}

/** Lets fingers, the mouse and the keyboard move the camera. */
export function Surface({ ref, rig, onDismiss, onTap, children }: Props) {
  const { t } = useTranslation();
  const [isDragging, setDragging] = useState(false);
  const [gestures] = useState(() => createGestures(rig, setDragging));
  const dismiss = useEffectEvent(onDismiss);
  const tap = useEffectEvent(onTap);

  useEffect(() => {
    gestures.listenForTap((anchor) => {
      dismiss();
      tap(anchor);
    });
    if (Platform.OS === 'web' && ref.current instanceof HTMLElement) {
      return listenToDesktop(ref.current, rig, () => dismiss());
    }
  }, [gestures, ref, rig]);

  return (
    <View
      ref={ref}
      role="group"
      aria-label={t('map.name')}
      tabIndex={0}
      style={styles.surface}
      {...gestures.handlers}
    >
      {children}
      {/* Or a mouse that drags the map by a pin would click that pin as it lets go. */}
      {isDragging && <View style={[StyleSheet.absoluteFill, styles.shield]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', outlineOffset: -2, userSelect: 'none' },
  shield: { zIndex: 2 },
});
