import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { themedStyles } from '@/theme/themedStyles';
import { size, space } from '@/theme/tokens';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const icons = { neutral: Info, positive: CircleCheck, danger: CircleAlert };
const READING_MS = 4000;
const ACTING_MS = 8000;

interface Notice {
  message: string;
  tone?: keyof typeof icons;
  action?: Action;
  atTop?: boolean;
}

let showing: Notice | null = null;

function present(notice: Notice): void {
  Toast.show({
    type: 'notice',
    props: notice,
    // On Android the library leaves a toast behind the keyboard.
    position: notice.atTop || Keyboard.isVisible() ? 'top' : undefined,
    visibilityTime: notice.action || notice.tone === 'danger' ? ACTING_MS : READING_MS,
    // A button that is still bouncing into place gets missed.
    animationConfig: notice.action && { type: 'timing', duration: 0 },
    onShow: () => (showing = notice),
    onHide: () => {
      if (showing === notice) showing = null;
    },
  });
}

export function showToast(notice: Notice): void {
  present(notice);
  AccessibilityInfo.announceForAccessibility(notice.message);
}

function NoticeToast({ message, tone = 'neutral', action }: Notice) {
  const styles = useStyles();
  return (
    <View
      role="alert"
      style={[styles.toast, styles[tone], action ? styles.withAction : styles.passive]}
    >
      <Icon icon={icons[tone]} color="onAccent" />
      <Text variant="label" color="onAccent" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          variant="secondary"
          label={action.label}
          // Otherwise the toast's swipe takes over a tap that moves by two points.
          cancelable={false}
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const config: ToastConfig = {
  // The library only moves a toast out of sight, where keyboards and screen readers would find it.
  notice: ({ props, isVisible }: ToastConfigParams<Notice>) =>
    isVisible && <NoticeToast {...props} />,
};

/** Where toasts appear: once at the root, and again in each modal, since those cover the root. */
export function Toasts({ position = 'bottom' }: { position?: 'top' | 'bottom' }) {
  const { top, bottom } = useSafeAreaInsets();
  // "Saved" is often said just as a sheet closes, so the layer beneath takes the toast over.
  useEffect(
    () => () => {
      if (showing) present(showing);
    },
    [],
  );
  return (
    <Toast
      config={config}
      type="notice"
      position={position}
      topOffset={top + space.lg}
      bottomOffset={bottom + size.fabClearance}
    />
  );
}

const useStyles = themedStyles(({ colors, radius, shadow }) => ({
  toast: {
    maxWidth: size.column - 2 * space.gutter,
    marginHorizontal: space.gutter,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    boxShadow: shadow.floating,
  },
  neutral: { backgroundColor: colors.ink },
  positive: { backgroundColor: colors.positive },
  danger: { backgroundColor: colors.danger },
  passive: { pointerEvents: 'none' },
  withAction: { paddingRight: space.sm },
  message: { flexShrink: 1, minWidth: 0, paddingVertical: space.md },
  action: { maxWidth: '50%' },
}));
