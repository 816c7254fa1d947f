import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { useFieldStyles } from './FieldBox';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare text input in the theme's type and colours. */
export function Input({ style, ...rest }: InputProps) {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  return (
    <TextInput
      placeholderTextColor={colors.softInk}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[styles.input, style]}
    />
  );
}
