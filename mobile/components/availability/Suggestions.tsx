import { firstName } from '@debei/core/text';
import { dayOf } from '@debei/core/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetSuggestionsQuery } from '@/api/availability';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/themedStyles';
import { SuggestionRow } from './SuggestionRow';
import type { FreeFriend } from './useFreeFriends';

interface Props {
  friend: FreeFriend;
  startsOpen: boolean;
}

/** The public events that suit a friend's time and mood. Folded, it names the best one. */
export function Suggestions({ friend, startsOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { currentData: events = [] } = useGetSuggestionsQuery(friend.availability);
  const [open, setOpen] = useState(startsOpen);
  const [best] = events;
  if (!best) return null;

  const name = firstName(friend.displayName);
  const needsNoDay = !best.allDay && dayOf(best.startAt) === format.today;
  const time = needsNoDay ? format.time(best.startAt) : format.when(best);
  return (
    <View style={styles.suggestions}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.strip}>
        <Icon icon={Sparkles} size={16} color="accent" />
        <Text variant="label" color="accent" numberOfLines={2} style={styles.words}>
          {open
            ? t('availability.fitting', { name })
            : t('availability.fits', { name, title: best.title, time })}
        </Text>
        <Icon icon={open ? ChevronDown : ChevronRight} size={18} color="accent" />
      </Touchable>
      {open &&
        events.map((event) => (
          <SuggestionRow
            key={`${event.id} ${event.occurrenceDate}`}
            event={event}
            friend={friend}
          />
        ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  suggestions: { backgroundColor: colors.accentTint },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
}));
