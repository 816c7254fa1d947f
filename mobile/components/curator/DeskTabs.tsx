import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Rss from 'lucide-react-native/icons/rss';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { themedStyles } from '@/theme/themedStyles';
import { TIGHT_FONT_SCALE } from '@/theme/tokens';
import { taskCountOf, useWaiting } from './useWaiting';
import { useWideDesk } from './useWideDesk';

export const SECTIONS = ['tasks', 'events', 'places', 'sources', 'requests', 'reports'] as const;
type Section = (typeof SECTIONS)[number];

const NARROWEST_ROW = 375;
const ICONS = {
  tasks: ListChecks,
  sources: Rss,
  events: CalendarDays,
  places: MapPin,
  requests: Inbox,
  reports: Flag,
};

interface Props {
  selected: Section;
  onSelect: (section: Section) => void;
}

export function DeskTabs({ selected, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [isWide, fitsOneRow] = [useWideDesk(), width >= NARROWEST_ROW * fontScale];
  const all = useWaiting();
  const waiting = { ...all, tasks: taskCountOf(all), events: 0, places: 0, sources: 0 };
  return (
    <View
      role="tablist"
      style={[styles.track, isWide && styles.wideTrack, !fitsOneRow && styles.twoRows]}
    >
      {SECTIONS.map((section) => {
        const label = t(`curator.${section}.tab`);
        const count = waiting[section];
        const color = section === selected ? 'onAccent' : 'ink';
        return (
          <Touchable
            key={section}
            role="tab"
            aria-label={count > 0 ? `${label}, ${t('curator.waiting', { count })}` : label}
            aria-selected={section === selected}
            onPress={() => onSelect(section)}
            style={[
              styles.tab,
              isWide && styles.wideTab,
              !fitsOneRow && styles.third,
              section === selected && styles.selected,
            ]}
          >
            <View style={styles.face}>
              <Icon icon={ICONS[section]} color={color} />
              <CountBadge count={count} inverted={section === selected} />
            </View>
            <Text
              variant={isWide ? 'label' : 'caption'}
              weight="bold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, space }) => ({
  track: {
    flexDirection: 'row',

    marginHorizontal: space.gutter,
    marginTop: space.xs,
    marginBottom: space.md,
    padding: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.chip,
  },
  wideTrack: { alignSelf: 'flex-start' },
  wideTab: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  twoRows: { flexWrap: 'wrap' },
  third: { flexBasis: '33%' },
  selected: { backgroundColor: colors.accent },
  face: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
