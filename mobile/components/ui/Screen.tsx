import { createContext, use, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme/themedStyles';
import { size, space } from '@/theme/tokens';

/** What every screen shows under its header, such as the offline strip. */
export const ScreenNotice = createContext<ReactNode>(null);

interface Props {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Draws the footer as a card-coloured bar. */
  footerBar?: boolean;
  fab?: ReactNode;
  /** Drawn behind everything, under the status bar too. */
  backdrop?: ReactNode;
  /** False for a list or map, which then fills the screen and brings its own gutters. */
  scroll?: boolean;
  /** Inside the tabs, whose bar already keeps clear of the home bar. */
  tab?: boolean;
  /** Starts at the very top, for a picture or bar that keeps clear of the status bar itself. */
  underStatusBar?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  footerBar,
  fab,
  backdrop,
  scroll = true,
  tab,
  underStatusBar,
  refreshControl,
  scrollRef,
  contentStyle,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = use(ScreenNotice);
  const homeBar = tab ? 0 : insets.bottom;
  const belowContent = footer ? 0 : homeBar;

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {backdrop && <View style={styles.backdrop}>{backdrop}</View>}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the room kept for that is not needed twice.
        keyboardVerticalOffset={-homeBar}
        style={[styles.fill, !underStatusBar && { paddingTop: insets.top }]}
      >
        {header}
        {(header || !underStatusBar) && notice}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: belowContent + (fab ? size.fabClearance : space.xl) },
                contentStyle,
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, { paddingBottom: belowContent }, contentStyle]}>
              {children}
            </View>
          )}
          {fab && <View style={[styles.fab, { bottom: belowContent + space.lg }]}>{fab}</View>}
        </View>
        {!header && underStatusBar && notice}
        {footer && (
          <View
            style={[styles.footer, footerBar && styles.bar, { paddingBottom: homeBar + space.md }]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs },
  fab: { position: 'absolute', right: space.gutter },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md },
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
}));
