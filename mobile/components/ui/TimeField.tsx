import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { PickerField, type PickerFieldProps } from './PickerField';

type Props = Omit<PickerFieldProps, 'mode' | 'icon' | 'text' | 'placeholder' | 'min' | 'max'>;

/** Picks `HH:mm` on the region's clock. */
export function TimeField(props: Props) {
  const { t } = useTranslation();
  return (
    <PickerField
      {...props}
      mode="time"
      icon={Clock}
      text={props.value}
      placeholder={t('common.time')}
    />
  );
}
