import type { DeskEvent } from '@debei/core/schemas/desk';
import { dotted } from '@debei/core/text';
import { effectiveEnd, msOf } from '@debei/core/time';
import { whereInWords } from '@debei/core/where';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecommendMutation } from '@/api/curation';
import { useCardWords } from '@/components/cards/useCardWords';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/useNow';
import { useWrite } from '@/hooks/useWrite';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { DeskRow } from '../DeskRow';
import { TableRow } from '../DeskTable';
import { SelectBox } from './SelectBox';

export const EVENT_COLUMNS = { event: 3.4, when: 2.4, where: 2.8, category: 1.8, source: 2 };
const SHARES = Object.values(EVENT_COLUMNS);
const COLORS = { coming: 'accent', past: 'softInk', cancelled: 'danger' } as const;

function RecommendSwitch({ event: { id, title, recommended } }: { event: DeskEvent }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const write = useWrite();
  const [recommend] = useRecommendMutation();
  return (
    <Touchable
      role="switch"
      aria-label={t('curator.events.recommend', { title })}
      selected={recommended}
      onPress={() => void write(() => recommend({ id, recommended: !recommended }))}
      style={styles.star}
    >
      <View aria-hidden>
        <Star
          size={22}
          color={recommended ? colors.accent : colors.grey}
          fill={recommended ? colors.accent : 'none'}
        />
      </View>
    </Touchable>
  );
}

/** Keeps the columns in line where a row has no star. */
export const StarGap = () => <View style={useStyles().star} />;

interface Props {
  event: DeskEvent;
  isWide: boolean;
  /** Undefined while the list offers no selection. */
  selected: boolean | undefined;
  onSelect: () => void;
  onPress: () => void;
}

export function DeskEventRow({ event, isWide, selected, onSelect, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { when } = useCardWords(event);
  const { title, category, categoryInferred, listings } = event;
  const time = msOf(effectiveEnd(event)) > useNow() ? 'coming' : 'past';
  const standing = event.status === 'cancelled' ? event.status : time;

  const kicker = dotted(
    standing !== 'coming' &&
      (event.withdrawn ? t('desk.withdrawn') : t(`curator.events.only.${standing}`)),
    when,
    event.recurrence === 'weekly' && t('invite.link.weekly'),
  );
  const where = dotted(
    whereInWords(event),
    event.lat === null && t('curator.events.only.unlocated'),
  );
  const isGuess = categoryInferred && category !== 'other';
  const kind =
    categoryInferred && !isGuess
      ? t('curator.events.only.uncategorised')
      : t(`vocabulary.category.${category}`);
  const box = selected !== undefined && (
    <SelectBox label={t('desk.bulk.select', { title })} selected={selected} onPress={onSelect} />
  );
  const star = standing === 'coming' && <RecommendSwitch event={event} />;

  if (!isWide)
    return (
      <DeskRow
        subject={event}
        kicker={kicker}
        kickerColor={COLORS[standing]}
        title={title}
        detail={dotted(isGuess && `${kind} (${t('desk.inferred')})`, where)}
        onPress={box ? onSelect : onPress}
        trailing={box || star}
      />
    );
  return (
    <TableRow
      shares={SHARES}
      subject={event}
      title={title}
      selected={selected}
      onPress={onPress}
      leading={box}
      trailing={star || <StarGap />}
      cells={[
        <Text
          key="when"
          variant="small"
          color={standing === 'coming' ? 'ink' : COLORS[standing]}
          numberOfLines={2}
        >
          {kicker}
        </Text>,
        where,
        <View key="kind" style={styles.kind}>
          <Text variant="small" color="softInk">
            {kind}
          </Text>
          {isGuess && <Tag tone="neutral" label={t('desk.inferred')} />}
        </View>,
        listings.map(({ name }) => name).join(', ') ||
          t(event.hosted ? 'desk.fromMember' : 'desk.fromDesk'),
      ]}
    />
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  star: { width: size.target, alignItems: 'center', justifyContent: 'center' },
  kind: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
}));
