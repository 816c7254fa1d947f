import { signInPath } from '@debei/core/links/addresses';
import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenInvitationsQuery } from '@/api/calendar';
import { useRequestCount } from '@/components/friends/useRequestCount';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOptionalMe } from '@/hooks/useMe';
import { useRoom } from '@/hooks/useRoom';
import { themedStyles } from '@/theme/themedStyles';
import { TIGHT_FONT_SCALE } from '@/theme/tokens';
import { isCatalogue } from './access';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useRoom();
  const me = useOptionalMe();
  const invitations = useOpenInvitationsQuery(undefined, { skip: !me }).currentData;
  const counts: Partial<Record<string, number>> = {
    friends: useRequestCount(),
    calendar: invitations?.items.length,
  };

  function open(name: string, path: string): void {
    if (!me && !isCatalogue(`(tabs)/${name}`))
      return router.push(signInPath({ next: name === 'profile' ? '/' : path }));
    // Lists hear this event through `useScrollToTop`.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, path, label: title, icon }) => {
        const label = !me && route === 'profile' ? 'auth.signIn' : title;
        const selected = state.routes[state.index]?.name === route;
        const color = selected ? 'accent' : 'softInk';
        const count = counts[route] ?? 0;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-label={count ? t('common.withNew', { label: t(label), number: count }) : t(label)}
            aria-selected={selected}
            onPress={() => open(route, path)}
            style={[styles.tab, !isWide && styles.fitted]}
          >
            <Icon icon={icon} size={24} color={color} strokeWidth={selected ? 2.4 : 1.8} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              weight={selected ? 'bold' : 'semibold'}
            >
              {t(label)}
            </Text>
            <CountBadge count={count} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  // Even shares would leave the longest label no room.
  fitted: { flexBasis: 'auto' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  badge: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
}));
