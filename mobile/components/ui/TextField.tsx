import { lengthOf } from '@debei/core/text';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Field, type FieldProps } from './Field';
import { FieldBox, useFieldStyles } from './FieldBox';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style'> {
  icon?: LucideIcon;
  /** Counts towards this length. It never cuts, so that nothing pasted is lost. */
  limit?: number;
  password?: boolean;
  inputStyle?: InputProps['style'];
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  style,
  icon,
  limit,
  password,
  inputStyle,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const length = lengthOf(input.value ?? '');
  const counter = limit !== undefined && (focused || length > limit) && (
    <Text
      variant="caption"
      color={length > limit ? 'danger' : 'softInk'}
    >{`${length}/${limit}`}</Text>
  );

  return (
    <Field {...{ label, hideLabel, optional, hint, error, style, counter, noteId }}>
      <FieldBox
        focused={focused}
        invalid={Boolean(error)}
        style={input.readOnly && fieldStyles.readOnly}
      >
        <View style={fieldStyles.inner}>
          {icon && <Icon icon={icon} color="softInk" />}
          <Input
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={error || hint ? noteId : undefined}
            accessibilityHint={error || hint}
            {...(password && {
              secureTextEntry: !revealed,
              autoCapitalize: 'none',
              autoCorrect: false,
            })}
            {...input}
            style={[input.multiline && styles.multiline, inputStyle]}
            onFocus={(event) => {
              setFocused(true);
              input.onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              input.onBlur?.(event);
            }}
          />
        </View>
        {password && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            variant="plain"
            color="softInk"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
