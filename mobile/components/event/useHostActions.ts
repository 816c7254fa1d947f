import type { EventDetail } from '@debei/core/schemas/event';
import type { Day } from '@debei/core/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDeleteEventMutation, useSkipDateMutation } from '@/api/events';
import { useResetLinksMutation } from '@/api/invites';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useFormat } from '@/hooks/useFormat';
import { useGoBack } from '@/hooks/useGoBack';
import { isOpen } from './standing';

interface HostActions {
  skipDate: (day: Day) => void;
  restoreDate: (day: Day) => void;
  resetLinks: () => void;
  deleteEvent: () => void;
}

/** Each of these reaches other people, so each asks first. */
export function useHostActions(event: EventDetail): HostActions {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const ask = useConfirmedWrite();
  const [skipDate] = useSkipDateMutation();
  const [resetLinks] = useResetLinksMutation();
  const [deleteEvent] = useDeleteEventMutation();
  const { id } = event;

  return {
    skipDate: (day) =>
      ask({
        title: t('event.tools.skip.question', { date: format.shortDate(day) }),
        message: t('event.tools.skip.text'),
        confirmLabel: t('event.tools.skip.confirm'),
        danger: true,
        send: () => skipDate({ id, day, skipped: true }),
        done: t('event.tools.skip.done'),
      }),
    restoreDate: (day) =>
      ask({
        title: t('event.tools.restore.question', { date: format.shortDate(day) }),
        message: t('event.tools.restore.text'),
        confirmLabel: t('event.tools.restore.confirm'),
        send: () => skipDate({ id, day, skipped: false }),
        done: t('event.tools.restore.done'),
        onSuccess: () => router.setParams({ date: day }),
      }),
    resetLinks: () =>
      ask({
        title: t('event.tools.resetLinks.question'),
        message: t('event.tools.resetLinks.text'),
        confirmLabel: t('event.tools.resetLinks.label'),
        danger: true,
        send: () => resetLinks(id),
        done: t('event.tools.resetLinks.done'),
      }),
    deleteEvent: () =>
      ask({
        title: t('event.tools.delete.question'),
        message: t(isOpen(event) ? 'event.tools.delete.textIfOpen' : 'event.tools.delete.text'),
        confirmLabel: t('event.tools.delete.label'),
        cancelLabel: t('event.tools.keep'),
        danger: true,
        send: () => deleteEvent({ id }),
        done: t('event.tools.delete.done'),
        onSuccess: goBack,
      }),
  };
}
