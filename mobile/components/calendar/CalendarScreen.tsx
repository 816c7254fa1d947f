import type { Day } from '@debei/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ChatsButton } from '@/components/chat/list/ChatsButton';
import { CreateButton } from '@/components/discover/CreateButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useFormat } from '@/hooks/useFormat';
import { Agenda } from './Agenda';
import { MonthCard } from './MonthCard';
import { useMonth } from './useMonth';

/** Below this, "September 2027" does not fit beside the header's buttons. */
const LEAST_WIDTH_FOR_MONTH = 385;

export function CalendarScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  // Null follows today, also over midnight.
  const [chosen, setChosen] = useState<Day | null>(null);
  const day = chosen ?? format.today;
  const { days, dayQuery } = useMonth(day);
  const title =
    width >= LEAST_WIDTH_FOR_MONTH * fontScale
      ? format.month(day)
      : `${format.shortMonth(day)} ${day.slice(0, 4)}`;

  const actions = (
    <>
      <Button
        compact
        variant="secondary"
        label={t('common.today')}
        onPress={() => setChosen(null)}
      />
      <ChatsButton />
    </>
  );

  return (
    <Screen
      tab
      scroll={false}
      header={<TabHeader title={title} actions={actions} />}
      fab={<CreateButton day={day < format.today ? format.today : day} />}
    >
      <MonthCard selected={day} days={days} onSelect={setChosen} />
      <Agenda day={day} query={dayQuery} />
    </Screen>
  );
}
