import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';
import { TIGHT_FONT_SCALE } from '@/theme/tokens';
import { useWaiting } from './useWaiting';

export const SECTIONS = ['events', 'places', 'requests', 'reports'] as const;
type Section = (typeof SECTIONS)[number];

const ICONS = { events: CalendarDays, places: MapPin, requests: Inbox, reports: Flag };

interface Props {
  selected: Section;
  onSelect: (section: Section) => void;
}

export function DeskTabs({ selected, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const waiting = { events: 0, places: 0, ...useWaiting() };
  return (
    <View role="tablist" style={styles.track}>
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
            style={[styles.tab, section === selected && styles.selected]}
          >
            <View style={styles.face}>
              <Icon icon={ICONS[section]} color={color} />
              <CountBadge count={count} />
            </View>
            <Text
              variant="caption"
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
  selected: { backgroundColor: colors.accent },
  face: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
