import type { Position } from '@debei/core/distance';
import { dayOf, type Day } from '@debei/core/time';
import { comingDays } from '@debei/core/timing';
import type { Start } from '@debei/core/weather/coverage';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { degreesText, skyIcon, spokenText } from '@/components/weather/presentation';
import { useWeekForecast } from '@/components/weather/useWeekForecast';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  start: Start;
  /** The start's day, unless there are several. */
  chosen?: readonly Day[];
  position: Position | null;
  onChange: (day: Day) => void;
}

/** The coming week, a tap a day. Once there is a place, each day shows its weather. */
export function DayChips({ start, chosen = [dayOf(start.startAt)], position, onChange }: Props) {
  const { t } = useTranslation();
  const { today, weekday, shortWeekday } = useFormat();
  const { forecastOn } = useWeekForecast(position, start);
  const nearNames = [t('common.today'), t('common.tomorrow')];
  return (
    <ChipRow role="group" aria-label={t('eventForm.comingDays')}>
      {comingDays(today).map((day, ahead) => {
        const name = nearNames[ahead] ?? weekday(day);
        const shortName = nearNames[ahead] ?? shortWeekday(day);
        const forecast = forecastOn(day);
        return (
          <Chip
            key={day}
            icon={forecast && skyIcon(forecast)}
            label={forecast ? `${shortName} ${degreesText(forecast)}` : name}
            aria-label={forecast && `${name}, ${spokenText(t, forecast)}`}
            selected={chosen.includes(day)}
            onPress={() => onChange(day)}
          />
        );
      })}
    </ChipRow>
  );
}
