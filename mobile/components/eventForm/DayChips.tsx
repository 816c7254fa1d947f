import { addDays, type Day } from '@debei/core/time';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  value: Day;
  onChange: (day: Day) => void;
}

/** The coming week, a tap a day. */
export function DayChips({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { today, weekday } = useFormat();
  const days = Array.from({ length: 7 }, (_, ahead) => addDays(today, ahead));
  const nearNames = [t('common.today'), t('common.tomorrow')];
  return (
    <ChipRow role="group" aria-label={t('eventForm.comingDays')}>
      {days.map((day, ahead) => (
        <Chip
          key={day}
          label={nearNames[ahead] ?? weekday(day)}
          selected={day === value}
          onPress={() => onChange(day)}
        />
      ))}
    </ChipRow>
  );
}
