import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { ScrollView, View, type PointerEvent } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { Icon } from './Icon';
import type { SideScrollerProps } from './SideScroller';

const ARROWS = [
  { side: 'left', icon: ChevronLeft, pages: -0.75 },
  { side: 'right', icon: ChevronRight, pages: 0.75 },
] as const;

/** A mouse cannot swipe, so under one the row gets arrows. The keyboard scrolls it by its focus. */
export function SideScroller({ style, ...props }: SideScrollerProps) {
  const styles = useStyles();
  const frame = useRef<View>(null);
  const [hasMore, setHasMore] = useState<Record<'left' | 'right', boolean> | null>(null);
  const row = (): Element => (frame.current as unknown as Element).firstElementChild as Element;

  function measure(): void {
    const { scrollLeft, clientWidth, scrollWidth } = row();
    setHasMore({ left: scrollLeft > 1, right: scrollLeft + clientWidth < scrollWidth - 1 });
  }

  return (
    <View
      ref={frame}
      style={style}
      onPointerEnter={({ nativeEvent }: PointerEvent) =>
        nativeEvent.pointerType === 'mouse' && measure()
      }
      onPointerLeave={() => setHasMore(null)}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={hasMore ? measure : undefined}
        {...props}
      />
      {ARROWS.filter(({ side }) => hasMore?.[side]).map(({ side, icon, pages }) => (
        <View
          key={side}
          aria-hidden
          testID={`scroll-${side}`}
          style={[styles.arrow, { [side]: 2 }]}
          onPointerUp={() =>
            row().scrollBy({ left: pages * row().clientWidth, behavior: 'smooth' })
          }
        >
          <Icon icon={icon} size={18} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow }) => ({
  arrow: {
    position: 'absolute',
    top: '50%',
    width: 32,
    height: 32,
    marginTop: -16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
    cursor: 'pointer',
    userSelect: 'none',
  },
}));
