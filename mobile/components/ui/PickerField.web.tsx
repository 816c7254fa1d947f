import './PickerField.css';

import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { Field } from './Field';
import { FieldBox, useFieldStyles } from './FieldBox';
import { Icon } from './Icon';
import type { PickerFieldProps } from './PickerField';
import { Text } from './Text';

/** Browsers report a year digit by digit as it is typed: 0002, 0020, 0202. */
const isComplete = (typed: string): boolean => /^([12]\d{3}-|\d\d:)/.test(typed);

/**
 * The browser's own input, which writes dates in the browser's language rather than the app's.
 * So it shows only while it has the focus, and lies unseen over our wording otherwise.
 */
export function PickerField({
  mode,
  value,
  onChange,
  onClear,
  min,
  max,
  icon,
  text,
  placeholder,
  ...field
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { colors, type } = useTheme();
  const styles = useFieldStyles();
  const noteId = useId();
  const [draft, setDraft] = useState<string | null>(null);
  const { label, error, hint, invalid = Boolean(error) } = field;
  const { fontFamily, fontSize } = type.body;
  const focused = draft !== null;

  function edit(typed: string): void {
    setDraft(typed);
    if (isComplete(typed)) onChange(typed);
    else if (!typed) onClear?.();
  }

  return (
    <Field {...field} noteId={noteId}>
      <FieldBox
        focused={focused}
        invalid={invalid}
        clear={
          value && onClear
            ? { label: t('common.clearField', { label }), onPress: onClear }
            : undefined
        }
      >
        <View style={styles.inner}>
          {!focused && (
            <>
              <Icon icon={icon} color="softInk" />
              <Text
                aria-hidden
                color={text ? 'ink' : 'softInk'}
                numberOfLines={2}
                style={styles.value}
              >
                {text || placeholder}
              </Text>
            </>
          )}
          <input
            type={mode}
            aria-label={label}
            aria-invalid={invalid}
            aria-describedby={error || hint ? noteId : undefined}
            value={draft ?? value ?? ''}
            min={min}
            max={max ?? (mode === 'date' ? '2999-12-31' : undefined)}
            onChange={(event) => edit(event.target.value)}
            onClick={(event) => event.currentTarget.showPicker?.()}
            onFocus={() => setDraft(value ?? '')}
            onBlur={() => setDraft(null)}
            className="picker-field"
            style={{ fontFamily, fontSize, color: colors.ink, opacity: focused ? 1 : 0 }}
          />
        </View>
      </FieldBox>
    </Field>
  );
}
