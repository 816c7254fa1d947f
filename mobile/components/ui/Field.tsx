import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space, type } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldProps {
  children: ReactNode;
  counter?: ReactNode;
  /** Lets the control point to its hint or error. */
  noteId?: string;
}

/** A form control with its label above, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  counter,
  noteId,
  style,
  children,
}: Props) {
  const { t } = useTranslation();
  const note = error || hint;

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <View style={styles.line}>
          <Text variant="label" weight="bold" style={styles.fill}>
            {label}
            {optional && (
              <Text variant="small" color="softInk">{` · ${t('common.optional')}`}</Text>
            )}
          </Text>
          {counter}
        </View>
      )}
      {children}
      {note ? (
        <View style={styles.note}>
          {error ? (
            <View style={styles.mark}>
              <Icon icon={CircleAlert} size={16} color="danger" />
            </View>
          ) : null}
          <Text
            id={noteId}
            role={error ? 'alert' : undefined}
            variant="small"
            color={error ? 'danger' : 'softInk'}
            style={styles.fill}
          >
            {note}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingTop: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  note: { flexDirection: 'row', gap: 6 },
  mark: { height: type.small.lineHeight, justifyContent: 'center' },
  fill: { flex: 1 },
});
