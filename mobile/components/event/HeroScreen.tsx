import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Pictured } from '@/components/pictures/Cover';
import { Hero, HERO_OVERLAP } from '@/components/pictures/Hero';
import { Screen } from '@/components/ui/Screen';
import { themedStyles } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';

/** From here on the first card would run under the header's buttons. */
const COLLAPSE_AT = 100;

interface Props {
  subject: Pictured;
  /** The token of the link by which the viewer sees the event. */
  link?: string;
  /** Floats on the picture, and becomes a bar once that has scrolled away. */
  header: (collapsed: boolean) => ReactNode;
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** An event's or place's picture from edge to edge, with cards that overlap it. */
export function HeroScreen({ header, footer, refreshControl, children, ...hero }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [collapsed, setCollapsed] = useState(false);

  return (
    <Screen underStatusBar scroll={false} footer={footer} footerBar>
      {isFocused && !collapsed && <StatusBar style="light" />}
      <View style={[styles.header, collapsed && styles.bar, { paddingTop: top }]}>
        {header(collapsed)}
      </View>
      <ScrollView
        refreshControl={refreshControl}
        // Or it takes the first tap in a card's sheet while the keyboard is open.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setCollapsed(nativeEvent.contentOffset.y > COLLAPSE_AT)}
      >
        <Hero {...hero} />
        <View style={styles.cards}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  bar: { backgroundColor: colors.ground, boxShadow: shadow.card, pointerEvents: 'auto' },
  cards: {
    gap: space.md,
    marginTop: -HERO_OVERLAP,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xl,
  },
}));
