import type { Person } from '@debei/core/schemas/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { FreeFriendRow } from './FreeFriendRow';
import { Suggestions } from './Suggestions';
import { useFreeFriends } from './useFreeFriends';
import { usePlan } from './usePlan';

const BATCH = 6;

/** The friends who are free, each with the events that suit them, or nothing. */
export function FreeFriends({ onOpen }: { onOpen: (person: Person) => void }) {
  const { t } = useTranslation();
  const plan = usePlan();
  const { free, now } = useFreeFriends();
  const [shown, setShown] = useState(BATCH);
  if (free.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('availability.free')} />
      <RowGroup>
        {free.slice(0, shown).map((friend) => (
          <View key={friend.id}>
            <FreeFriendRow
              friend={friend}
              now={now}
              onPress={() => onOpen(friend)}
              onPlan={() => plan([friend.id], friend.availability)}
            />
            <Suggestions friend={friend} startsOpen={free.length === 1} />
          </View>
        ))}
        {free.length > shown && (
          <Button
            compact
            variant="quiet"
            label={t('availability.showMore', { number: Math.min(BATCH, free.length - shown) })}
            onPress={() => setShown(shown + BATCH)}
          />
        )}
      </RowGroup>
    </>
  );
}
