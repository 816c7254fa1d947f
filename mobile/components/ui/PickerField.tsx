import { atLocal, dayOf, REGION_ZONE, timeOf, toInstant, type Day } from '@debei/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { Button } from './Button';
import { SelectField, type SelectFieldProps } from './SelectField';
import { Sheet } from './Sheet';

export interface PickerFieldProps extends Omit<SelectFieldProps, 'onPress'> {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, on the region's clock. */
  value: string | null;
  onChange: (value: string) => void;
  min?: Day;
  max?: Day;
}

/** Pickers speak in instants. A bare time of day travels as UTC, where no hour is ever skipped. */
const conversions = {
  date: {
    zone: REGION_ZONE,
    current: dayOf,
    toDate: (day: Day): Date => new Date(atLocal(day, '12:00')),
    toValue: (date: Date): Day => dayOf(toInstant(date)),
  },
  time: {
    zone: 'UTC',
    current: timeOf,
    toDate: (time: string): Date => new Date(`2000-01-01T${time}:00Z`),
    toValue: (date: Date): string => toInstant(date).slice(11, 16),
  },
};

/** The platform's picker: a dialog on Android, a sheet on iOS. */
export function PickerField({ mode, value, onChange, min, max, ...field }: PickerFieldProps) {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const { zone, current, toDate, toValue } = conversions[mode];
  const options = {
    mode,
    timeZoneName: zone,
    minimumDate: min ? new Date(atLocal(min)) : undefined,
    maximumDate: max ? new Date(atLocal(max, '23:59')) : undefined,
  };

  function open(): void {
    let start = value || current(toInstant(new Date()));
    if (min && start < min) start = min;
    if (max && start > max) start = max;
    if (Platform.OS === 'ios') return setDraft(toDate(start));
    DateTimePickerAndroid.open({
      ...options,
      value: toDate(start),
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => onChange(toValue(date)),
    });
  }

  function accept(date: Date): void {
    setDraft(null);
    onChange(toValue(date));
  }

  return (
    <>
      <SelectField {...field} onPress={open} />
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('common.done')} onPress={() => accept(draft)} />}
        >
          <DateTimePicker
            {...options}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            // British English, for the 24-hour clock and weeks that start on Monday.
            locale={i18n.language === 'de' ? 'de-DE' : 'en-GB'}
            accentColor={colors.accent}
            themeVariant={scheme}
            onValueChange={(_event, date) => setDraft(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
