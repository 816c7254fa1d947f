import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { FieldBox, useFieldStyles } from './FieldBox';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps extends FieldProps {
  icon: LucideIcon;
  /** The choice in words, or nothing while there is none. */
  text: string | null | undefined;
  placeholder: string;
  /** Marks the field as wrong where it shares an error with its neighbour. */
  invalid?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a text field, and opens a sheet or picker. */
export function SelectField({
  icon,
  text,
  placeholder,
  onPress,
  onClear,
  ...field
}: SelectFieldProps) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const { label, error, invalid = Boolean(error) } = field;
  const shown = text || placeholder;
  return (
    <Field {...field}>
      <FieldBox
        invalid={invalid}
        clear={
          text && onClear
            ? { label: t('common.clearField', { label }), onPress: onClear }
            : undefined
        }
      >
        <Touchable aria-label={`${label}: ${shown}`} onPress={onPress} style={styles.inner}>
          <Icon icon={icon} color="softInk" />
          <Text color={text ? 'ink' : 'softInk'} numberOfLines={2} style={styles.value}>
            {shown}
          </Text>
        </Touchable>
      </FieldBox>
    </Field>
  );
}
