import {
  countDates,
  lastDateOf,
  untilAfterLastDate,
  untilAfterWeeks,
} from '@debei/core/recurrence';
import { addDays, dayOf } from '@debei/core/time';
import { SERIES_WEEKS, type SeriesWeeks } from '@debei/core/timing';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField } from '@/components/ui/DateField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { DraftProps } from './useDraft';

type Length = 'endless' | SeriesWeeks | 'lastDate';

/** How long a weekly event goes on, and how many dates that makes. */
export function SeriesFields({ draft, change, errorOf }: DraftProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt, recurrenceUntil: until } = draft;
  const length: Length = draft.weeks ?? (until ? 'lastDate' : 'endless');
  const weekday = format.weekday(dayOf(startAt));
  const count = until ? countDates(startAt, until) : Infinity;

  function choose(next: Length): void {
    if (next === 'endless') return change({ weeks: null, recurrenceUntil: null });
    if (next !== 'lastDate')
      return change({ weeks: next, recurrenceUntil: untilAfterWeeks(startAt, next) });
    const lastDate = lastDateOf(startAt, until ?? untilAfterWeeks(startAt, SERIES_WEEKS[0]));
    change({ weeks: null, recurrenceUntil: untilAfterLastDate(lastDate) });
  }

  return (
    <Card compact tinted>
      <ChoiceChips<Length>
        label={t('eventForm.series.length')}
        options={[
          ...SERIES_WEEKS.map((value) => ({
            value,
            label: t('eventForm.series.weeks', { weeks: value }),
          })),
          { value: 'lastDate', label: t('eventForm.series.untilDate') },
          { value: 'endless', label: t('eventForm.series.endless') },
        ]}
        value={length}
        onChange={choose}
      />
      {until && length === 'lastDate' && (
        <DateField
          label={t('eventForm.series.lastDate')}
          value={addDays(until, -1)}
          min={dayOf(startAt)}
          onChange={(day) => change({ recurrenceUntil: untilAfterLastDate(day) })}
          error={errorOf('recurrenceUntil')}
        />
      )}
      {count > 0 && (
        <Text variant="label" aria-live="polite">
          {until
            ? t('eventForm.series.dates', {
                count,
                weekday,
                last: format.shortDate(lastDateOf(startAt, until)),
              })
            : t('eventForm.series.forever', { weekday })}
        </Text>
      )}
      {draft.visibility !== 'public' && (
        <RowGroup>
          <SwitchRow
            title={t('plans.confirm.label')}
            subtitle={t('plans.confirm.hint')}
            value={draft.confirmEachDate}
            onChange={(confirmEachDate) => change({ confirmEachDate })}
          />
        </RowGroup>
      )}
    </Card>
  );
}
