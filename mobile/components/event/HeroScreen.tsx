import type { Category, PlaceType } from '@debei/core/vocabulary';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Artwork } from '@/components/ui/Artwork';
import { Screen } from '@/components/ui/Screen';
import { themedStyles } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';

const HERO_HEIGHT = 200;
const OVERLAP = 32;
/** From here on the first card would run under the header's buttons. */
const COLLAPSE_AT = 100;

type Props = ({ category: Category } | { placeType: PlaceType }) & {
  seed: string;
  /** Floats on the picture, and becomes a bar once that has scrolled away. */
  header: (collapsed: boolean) => ReactNode;
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
};

/** An event's or place's artwork from edge to edge, with cards that overlap it. */
export function HeroScreen({ header, footer, refreshControl, children, ...subject }: Props) {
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
        <Artwork
          {...subject}
          iconSize={84}
          style={{ height: HERO_HEIGHT + top, paddingTop: top + space.xl }}
        />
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
    marginTop: -OVERLAP,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xl,
  },
}));
