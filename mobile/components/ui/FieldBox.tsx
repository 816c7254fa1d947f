import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import type { Action } from './Button';
import { IconButton } from './IconButton';

interface Props {
  children: ReactNode;
  focused?: boolean;
  invalid?: boolean;
  /** Shows a cross that empties the field. */
  clear?: Action;
  style?: StyleProp<ViewStyle>;
}

/** The outline around whatever is typed or picked. */
export function FieldBox({ children, focused, invalid, clear, style }: Props) {
  const styles = useFieldStyles();
  return (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        focused && invalid && styles.focusedInvalid,
        style,
      ]}
    >
      {children}
      {clear && <IconButton {...clear} icon={X} variant="plain" color="softInk" />}
    </View>
  );
}

export const useFieldStyles = themedStyles(({ colors, radius, size, space, type }) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  readOnly: { backgroundColor: 'transparent' },
  inner: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    paddingRight: space.sm,
  },
  value: { flex: 1 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.ink,
    // The box shows the focus. A browser ignores the width unless a style is named too.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
