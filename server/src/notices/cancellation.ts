/** A cancellation reaches everyone, whatever they have muted: by push, or else by e-mail. */
import { dayOf } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import { dateWording } from '@debei/core/wording';
import type { Context } from '../context';
import { composeMail } from '../mail/compose';
import { fanOutJob, serveAll } from './fan-out';
import type { Cancellation } from './notice';
import { TEXTS } from './texts';

/** Mail servers allow a sender few connections at once. */
const MAILS_A_RUN = 5;

function wordsOf({ title, startAt, allDay, series }: Cancellation, locale: Locale) {
  const texts = TEXTS[locale];
  const { longDate, timeRange } = dateWording(locale);
  return {
    title: texts.cancelled(title),
    body: series
      ? texts.cancelledSeries(longDate(dayOf(startAt)))
      : texts.cancelledDate(timeRange({ startAt, allDay })),
  };
}

/** Null once the event is deleted. */
async function pathTo({ stores }: Context, { eventId }: Cancellation): Promise<string | null> {
  const [event] = await stores.events.byIds([eventId]);
  return event ? `/events/${eventId}` : null;
}

export const cancellationMailJob = fanOutJob<Cancellation>(
  'cancellation-mail',
  MAILS_A_RUN,
  async (ctx, notice, userIds) => {
    const { stores, mailer, settings, log } = ctx;
    const path = await pathTo(ctx, notice);
    return serveAll(log, await stores.recipients.byIds(userIds), async ({ email: to, locale }) => {
      if (!to) return;
      const { title, body } = wordsOf(notice, locale);
      const { viewEvent: button, whyMailed: footnote } = TEXTS[locale];
      const blocks = path ? [body, { button, url: settings.PUBLIC_URL + path }] : [body];
      await mailer.send(
        composeMail({ to, locale, subject: title, heading: title, blocks, footnote }),
      );
    });
  },
);

/** It is too urgent to wait for a failing gateway, so the mail goes then too. */
export async function sendCancellation(
  ctx: Context,
  notice: Cancellation,
  userIds: string[],
): Promise<void> {
  const { stores, push, jobs, log } = ctx;
  const path = (await pathTo(ctx, notice)) ?? '/calendar';
  const unreached = new Set(userIds);
  await serveAll(log, await stores.recipients.byIds(userIds), async ({ id, locale }) => {
    if (await push.send(id, { ...wordsOf(notice, locale), path })) unreached.delete(id);
  });
  if (unreached.size > 0) await jobs.add(cancellationMailJob, { notice, userIds: [...unreached] });
}
