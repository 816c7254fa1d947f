import { write } from '@debei/server/features/accounts/write';
import type { NewAnswer } from '@debei/server/features/events/answers/new-answer';
import { saveAnswers } from '@debei/server/features/events/answers/record';
import type { Context } from '@debei/server/platform/context';
import { seedCompany } from './company';
import { between, oneOf } from './dice';
import { madeUpLongRuns } from './long-runs';
import { seedNews } from './news';
import { LOGINS, madeUpPeople } from './people';
import { seedPhones } from './phones';
import { seedPictures } from './pictures';
import { madeUpPlaces } from './places';
import { seedPlans } from './plans';
import { madeUpEvents } from './public-events';
import { seedReport, seedSuspension } from './reports';
import { seedSocialLife } from './social-life';
import { seedSources } from './sources';

/** Fills empty stores with a made-up Saarland, relative to today. */
export async function seedOnce(ctx: Context, inboxUrl = 'http://localhost:3001'): Promise<void> {
  const { stores, catalogue, clock } = ctx;
  if (catalogue.places.size > 0 || (await stores.users.byEmail(LOGINS[0].email))) return;
  const now = clock.now();
  const { cast, crowd } = await madeUpPeople(now);
  const places = madeUpPlaces();
  const events = [...madeUpEvents(places, now), ...madeUpLongRuns(places, now)];
  const answers = events.flatMap((event) => {
    const appeal = event.recommended ? 45 : between(0, 25);
    return [cast.mara, cast.lea, cast.samir, ...crowd]
      .filter(() => between(1, 100) <= appeal)
      .map(({ id }): NewAnswer => ({
        eventId: event.id,
        userId: id,
        occurrenceDate: null,
        answer: oneOf(['going', 'going', 'going', 'maybe'] as const),
        updatedAt: now,
      }));
  });

  await write(ctx, null, async (tx) => {
    await tx.stores.users.add([...Object.values(cast), ...crowd]);
    await tx.stores.places.add(places);
    await tx.stores.events.add(events);
    await saveAnswers(tx, answers);
  });
  await catalogue.refresh();
  await seedPhones(
    ctx,
    Object.values(cast).map(({ id }) => id),
  );
  await seedSocialLife(ctx, cast, places);
  await seedPlans(ctx, cast, places);
  await seedCompany(ctx, { cast, crowd }, places);
  await seedNews(ctx, cast);
  await seedPictures(ctx, [cast.lea.id]);
  await seedSources(ctx, cast.samir, inboxUrl);
  const concert = events.find(
    ({ category, startAt, status }) =>
      category === 'concert' && startAt > now && status === 'active',
  );
  if (concert && crowd[0]) await seedReport(ctx, concert, { author: crowd[0], reporter: cast.lea });
  await seedSuspension(ctx, { member: cast.spammer, reporter: cast.lea, curator: cast.carla });
}
