import type { DayRange } from '@debei/core/calendar/days';
import { WINDOW_DAYS } from '@debei/core/discovery/window';
import { addDays, type Day } from '@debei/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterSheet, type FilterProps } from '@/components/browse/FilterSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { useFormat } from '@/hooks/useFormat';

const SHORTCUTS = [
  { name: 'nextWeek', days: 7 },
  { name: 'nextMonth', days: 30 },
] as const;

export function DatesSheet({ value, ...sheet }: FilterProps<DayRange | null>) {
  const { t } = useTranslation();
  const { today, dayAndMonth } = useFormat();
  const last = addDays(today, WINDOW_DAYS);
  const [from, setFrom] = useState<Day | null>(value && value.from > today ? value.from : today);
  const [chosenTo, setTo] = useState<Day | null>(value?.to ?? null);
  // Until a last day is chosen, the range is a single day.
  const to = chosenTo ?? from;

  const outside = (day: Day | null): string | undefined =>
    day && day >= today && day <= last
      ? undefined
      : t('discover.dates.outside', { last: dayAndMonth(last) });
  const fromError = outside(from);
  const toError =
    from && to && to < from
      ? t('discover.dates.reversed')
      : chosenTo
        ? outside(chosenTo)
        : undefined;

  return (
    <FilterSheet
      {...sheet}
      title={t('discover.filters.dates')}
      draft={from && to ? { from, to } : null}
      none={null}
      invalid={Boolean(fromError ?? toError)}
    >
      <ChipRow wrap>
        {SHORTCUTS.map(({ name, days }) => (
          <Chip
            key={name}
            label={t(`discover.dates.${name}`)}
            selected={from === today && to === addDays(today, days - 1)}
            onPress={() => {
              setFrom(today);
              setTo(addDays(today, days - 1));
            }}
          />
        ))}
      </ChipRow>
      <DateField
        label={t('discover.dates.from')}
        value={from}
        onChange={setFrom}
        min={today}
        max={last}
        error={fromError}
      />
      <DateField
        label={t('discover.dates.to')}
        hint={t('discover.dates.hint', { days: WINDOW_DAYS })}
        value={to}
        onChange={setTo}
        min={from ?? today}
        max={last}
        error={toError}
      />
    </FilterSheet>
  );
}
