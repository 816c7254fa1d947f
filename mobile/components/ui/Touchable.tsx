import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/theme/tokens';
import { isStrayTap } from './strayTaps';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];
const BUTTON_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'disabled'
> {
  onPress: () => void;
  disabled?: boolean;
  /** On or off, announced as suits the role. */
  selected?: boolean;
  /** A press takes it away, so a double tap's second half must not hit what comes in its place. */
  vanishes?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of all that can be tapped: a full-size target that dims and ticks under the finger. */
export function Touchable({
  onPress,
  disabled,
  selected,
  vanishes,
  role = 'button',
  style,
  ...rest
}: TouchableProps) {
  function press(event?: GestureResponderEvent): void {
    if (isStrayTap(event, vanishes)) return;
    // Browsers only have a coarse buzz. A phone without a motor rejects, which harms nothing.
    if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
    onPress();
  }

  // react-native-web answers the space bar on buttons only, but ticks and switches need it too.
  function pressOnSpace(event: { key?: string; preventDefault: () => void }): void {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  }
  const isCheckable = CHECKABLE_ROLES.includes(role);

  return (
    <Pressable
      {...rest}
      {...(selected !== undefined && { [isCheckable ? 'aria-checked' : BUTTON_STATE]: selected })}
      {...(isCheckable && Platform.OS === 'web' && { onKeyDown: pressOnSpace })}
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
