import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { PickerField, type PickerFieldProps } from './PickerField';

type Props = Omit<PickerFieldProps, 'mode' | 'icon' | 'text' | 'placeholder'>;

/** Picks a day on the region's calendar. */
export function DateField(props: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PickerField
      {...props}
      mode="date"
      icon={CalendarDays}
      text={props.value && format.shortDate(props.value)}
      placeholder={t('common.date')}
    />
  );
}
