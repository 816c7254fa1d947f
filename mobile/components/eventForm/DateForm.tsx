import type { EventDetail } from '@debei/core/schemas/event';
import type { DateChanges } from '@debei/core/schemas/event-input';
import { dayOf } from '@debei/core/time';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangeDateMutation } from '@/api/plans';
import { BackHeader } from '@/components/ui/BackHeader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toasts';
import { useChanges } from '@/forms/changes';
import { resolverFor } from '@/forms/resolverFor';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { draftOfDate, type Draft, type EventInput } from './draft';
import { useDraft } from './useDraft';
import { useLeaveGuard } from './useLeaveGuard';
import { useWhere } from './useWhere';
import { WhenFields } from './WhenFields';
import { WhereField } from './WhereField';

/** The time and place of the one date of a series that is being viewed. */
export function DateForm({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const [changeDate, { isLoading, isSuccess }] = useChangeDateMutation();
  const form = useForm<Draft, unknown, EventInput>({
    defaultValues: draftOfDate(event),
    resolver: resolverFor((schemas) => schemas.eventForm()),
  });
  const changesIn = useChanges(form, draftOfDate(event));
  const parts = useDraft(form);
  const where = useWhere(parts.draft, event.place);
  const { id, occurrence } = event;
  const day = occurrence.occurrenceDate;
  const screen = `/events/${id}?date=${day}` as const;

  useLeaveGuard(form.formState.isDirty && !isSuccess);
  useEffect(() => {
    if (isSuccess) router.dismissTo(screen);
  }, [isSuccess, screen]);

  const send = (changes?: DateChanges): Promise<boolean> =>
    write(() => changeDate({ id, day, changes }), {
      onError({ fields = {} }) {
        for (const [field, message] of Object.entries(fields))
          form.setError(field as keyof Draft, { message });
        return Object.keys(fields).length > 0;
      },
    });

  function save(): void {
    form
      .handleSubmit(({ startAt, endAt, allDay, placeId, freeAddress, position }) => {
        const changes = changesIn({ startAt, endAt, allDay, placeId, freeAddress, position });
        // A new start alone would take the end along.
        return send(changes.startAt ? { ...changes, endAt } : changes);
      })()
      .catch(() => showToast({ message: t('errors.codes.unreachable'), tone: 'danger' }));
  }

  return (
    <Screen
      header={<BackHeader close title={t('plans.date.change')} fallback={screen} />}
      footerBar
      footer={<Button label={t('common.save')} onPress={save} busy={isLoading || isSuccess} />}
    >
      <Banner
        message={t('plans.date.only', { date: format.longDate(dayOf(occurrence.startAt)) })}
      />
      {event.meetup && <Banner message={t('company.meetup.editNote')} />}
      <WhenFields {...parts} subject="date" position={where.position} />
      <WhereField {...parts} where={where} />
      {event.usual && (
        <Button
          variant="quiet"
          icon={Undo2}
          label={t('plans.date.reset')}
          onPress={() => void send()}
        />
      )}
    </Screen>
  );
}
