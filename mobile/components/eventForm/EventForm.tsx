import { LIMITS } from '@debei/core/limits';
import type { EventDetail } from '@debei/core/schemas/event';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { usePictureChoice } from '@/components/pictures/usePictureChoice';
import { BackHeader } from '@/components/ui/BackHeader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { resolverFor } from '@/forms/resolverFor';
import { useOnline } from '@/hooks/useOnline';
import { CategoryChips } from './CategoryChips';
import { PublicFields } from './PublicFields';
import { TitleField } from './TitleField';
import { WhenFields } from './WhenFields';
import { WhereField } from './WhereField';
import { WhoFields } from './WhoFields';
import type { Draft, EventInput } from './draft';
import { useDraft } from './useDraft';
import { useKeptDraft } from './useKeptDraft';
import { useLeaveGuard } from './useLeaveGuard';
import { useSave } from './useSave';
import { useWhere } from './useWhere';

const UPPER_FIELDS = [
  'title',
  'picture',
  'startAt',
  'endAt',
  'recurrenceUntil',
  'dateOptions',
  'placeId',
  'freeAddress',
  'position',
];
const ANNOUNCED_FIELDS = ['startAt', 'endAt', 'placeId', 'freeAddress'] as const;

/** What a curator sees before strangers do. */
const REVIEWED_FIELDS = ['title', 'description', 'freeAddress', 'picture'] as const;

function subjectOf({ startAt }: Draft, event?: EventDetail): 'new' | 'saved' | 'begunSeries' {
  if (!event) return 'new';
  return event.hasEarlierDates || startAt !== event.startAt ? 'begunSeries' : 'saved';
}

interface Props {
  initial: Draft;
  /** The event being edited. Without one, the form makes a new event. */
  event?: EventDetail;
}

export function EventForm({ initial, event }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const scroller = useRef<ScrollView>(null);
  const isNew = !event;
  const isPublic = initial.visibility === 'public';
  const form = useForm<Draft, unknown, EventInput>({
    defaultValues: initial,
    resolver: resolverFor((schemas) => schemas.eventForm(event)),
  });
  const {
    control,
    formState: { isDirty, dirtyFields },
  } = form;
  const parts = useDraft(form);
  const kept = useKeptDraft(form, initial, event?.id);
  const picture = usePictureChoice((chosen) => parts.change({ picture: chosen }));
  const where = useWhere(parts.draft, event?.place);
  const { save, isBusy, savedId } = useSave({
    form,
    initial,
    event,
    kept,
    onRefused(fields) {
      if (fields.some((field) => UPPER_FIELDS.includes(field)))
        scroller.current?.scrollTo({ y: 0 });
      else scroller.current?.scrollToEnd();
    },
  });

  const hasGuests =
    event && event.counts.going + event.counts.maybe + event.unanswered.length > (isPublic ? 0 : 1);
  const isAnnounced = hasGuests && ANNOUNCED_FIELDS.some((field) => dirtyFields[field]);

  useLeaveGuard(isDirty && !savedId, kept.forget);
  // An effect, so that the guard has been lifted by the time the screen goes.
  useEffect(() => {
    if (savedId) router[isNew ? 'replace' : 'dismissTo'](`/events/${savedId}`);
  }, [isNew, savedId]);

  return (
    <Screen
      scrollRef={scroller}
      header={
        <BackHeader
          close
          title={t(`eventForm.heading.${event ? 'edit' : isPublic ? 'public' : 'new'}`)}
          fallback={event ? `/events/${event.id}` : '/'}
        />
      }
      footerBar
      footer={
        <>
          {event?.meetup &&
            REVIEWED_FIELDS.some((field) => dirtyFields[field] && parts.draft[field]) && (
              <Text variant="label" color="accent" align="center">
                {t('company.meetup.leaves')}
              </Text>
            )}
          {(!online || isAnnounced) && (
            <Text variant="small" color="softInk" align="center">
              {t(online ? 'eventForm.announced' : 'eventForm.offline')}
            </Text>
          )}
          <Button
            label={t('common.save')}
            onPress={save}
            busy={isBusy || picture.isUploading}
            disabled={!online}
          />
        </>
      }
    >
      {kept.isRestored && (
        <Banner
          icon={PencilLine}
          message={t('eventForm.restored')}
          action={{ label: t('eventForm.startOver'), onPress: kept.startOver }}
        />
      )}
      {event?.recurrence === 'weekly' && <Banner message={t('eventForm.wholeSeries')} />}
      {event?.meetup && <Banner icon={Globe} message={t('company.meetup.editNote')} />}
      <TitleField {...parts} control={control} picture={picture} autoFocus={!initial.title} />
      <CategoryChips {...parts} isNew={isNew} where={where} />
      <WhenFields {...parts} subject={subjectOf(initial, event)} position={where.position} />
      <WhereField {...parts} where={where} />
      {!isPublic && <WhoFields {...parts} event={event} />}
      <FormTextField
        control={control}
        name="description"
        label={t('eventForm.description')}
        placeholder={t('eventForm.descriptionExample')}
        limit={LIMITS.description}
        optional
        multiline
      />
      {isPublic && <PublicFields {...parts} control={control} />}
    </Screen>
  );
}
