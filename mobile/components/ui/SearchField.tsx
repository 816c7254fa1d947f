import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FieldBox, useFieldStyles } from './FieldBox';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';

interface Props extends Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Shown while the field is empty, and read out. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...input }: Props) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const clear = { label: t('common.clearSearch'), onPress: () => input.onChangeText('') };
  return (
    <FieldBox
      focused={focused}
      clear={input.value ? clear : undefined}
      style={[styles.slim, style]}
    >
      <View style={fieldStyles.inner}>
        <Icon icon={Search} color="softInk" />
        <Input
          role="searchbox"
          aria-label={label}
          placeholder={label}
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
    </FieldBox>
  );
}

const styles = StyleSheet.create({ slim: { minHeight: 46 } });
