import { bestOverlap, freeOn, type FreeTime } from '@debei/core/availability';
import { distinct } from '@debei/core/collections';
import type { Person } from '@debei/core/schemas/user';
import type { Day } from '@debei/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonDetails } from '@/components/people/PersonDetails';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { FreeFriendRow } from './FreeFriendRow';
import { useFreeFriends } from './useFreeFriends';
import { useFreeWording } from './useFreeWording';
import { usePlanWithPeople } from './usePlanWithPeople';

/** Who is free on a day, or nothing. Plan takes the time that suits the most of them. */
export function FreeFriendsCard({ day }: { day: Day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const word = useFreeWording();
  const plan = usePlanWithPeople();
  const { free, now } = useFreeFriends();
  const [shown, setShown] = useState<'all' | Person | null>(null);

  const times = free.flatMap((friend) => {
    const span = freeOn(friend.availability, day, now);
    return span ? { ...span, mood: friend.availability.mood, friend } : [];
  });
  const best = bestOverlap(times);
  if (!best?.among[0]) return null;

  const { friend: first } = best.among[0];
  const invitees = best.among.map(({ friend }) => friend);
  const moods = distinct(best.among.map(({ mood }) => mood));
  const sharedMood = (moods.length === 1 && moods[0]) || null;
  // Their own spans rather than this day's part, so that "tonight" keeps its name.
  const named = bestOverlap(invitees.map(({ availability }) => availability))?.span ?? best.span;
  const everyonesTime = invitees.length === times.length ? named : null;
  const isAlone = times.length === 1;
  const title = isAlone
    ? t('availability.oneFree', { name: first.displayName })
    : t('availability.manyFree', { number: times.length });
  const close = (): void => setShown(null);

  function planWith(people: Person[], time: FreeTime): void {
    close();
    plan(
      people.map(({ id }) => id),
      time,
    );
  }

  return (
    <Card tinted compact flush>
      <ListRow
        leading={<AvatarStack users={times.map(({ friend }) => friend)} size={isAlone ? 32 : 24} />}
        title={title}
        subtitle={word(
          everyonesTime,
          times.map(({ mood }) => mood),
          now,
        )}
        onPress={() => setShown(isAlone ? first : 'all')}
        trailing={
          <Button
            compact
            label={t('availability.plan')}
            aria-label={t('availability.planWith', {
              name: format.names(invitees.map(({ displayName }) => displayName)),
            })}
            onPress={() => planWith(invitees, { ...best.span, mood: sharedMood })}
          />
        }
      />
      {shown && (
        <Sheet title={shown === 'all' ? title : shown.displayName} onClose={close}>
          {shown === 'all' ? (
            <RowGroup>
              {times.map(({ friend, ...time }) => (
                <FreeFriendRow
                  key={friend.id}
                  friend={friend}
                  now={now}
                  onPress={() => setShown(friend)}
                  onPlan={() => planWith([friend], time)}
                />
              ))}
            </RowGroup>
          ) : (
            <PersonDetails person={shown} onLeave={close} />
          )}
        </Sheet>
      )}
    </Card>
  );
}
