import type { Day } from '@debei/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AvailabilitySheet } from '@/components/availability/AvailabilitySheet';
import { useMyAvailability } from '@/components/availability/useMyAvailability';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useFormat } from '@/hooks/useFormat';

/** The day's name, and the way to tell friends that one is free. */
export function DayHeading({ day }: { day: Day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { mine } = useMyAvailability();
  const [isAsking, setAsking] = useState(false);
  const ask = {
    label: mine ? t('availability.mine') : t('availability.set'),
    onPress: () => setAsking(true),
  };
  return (
    <>
      <SectionHeading title={format.longDate(day)} action={day < format.today ? undefined : ask} />
      {isAsking && <AvailabilitySheet onClose={() => setAsking(false)} />}
    </>
  );
}
