import type { Page } from '@debei/core/schemas/fields';
import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrigin } from '@/components/location/useOrigin';
import { PinMap } from '@/components/map/PinMap';
import type { Pin, PinMapProps } from '@/components/map/types';
import { QueryState } from '@/components/shell/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { space } from '@/theme/tokens';
import { CorrectionNote } from './CorrectionNote';

interface Props<Item> extends Pick<PinMapProps, 'counts'> {
  query: ComponentProps<typeof QueryState<Page<Item> & { corrected?: string }>>['query'];
  /** Must not change between renders, or the pins are clustered again. */
  toPin: (item: Item) => Pin;
  renderPreview: (pin: Pin) => ReactNode;
  /** Lies on the map when there are no pins. */
  empty: ReactNode;
  /** Takes the place of `empty`, and lies beside any pins too. */
  note?: ReactNode;
}

/** All matches as pins, with a card for the one that was tapped. */
export function ResultMap<Item>({ query, counts, toPin, renderPreview, empty, note }: Props<Item>) {
  useRefreshOnReturn([query]);
  const { origin } = useOrigin();
  const [selectedId, setSelectedId] = useState<string>();
  const [cardHeight, setCardHeight] = useState(0);
  const [noteHeight, setNoteHeight] = useState(0);
  const items = query.data?.items;
  const pins = useMemo(() => items?.map(toPin) ?? [], [items, toPin]);
  const selected = pins.find(({ id }) => id === selectedId);
  if (selectedId && !selected) setSelectedId(undefined);
  const corrected = query.currentData?.corrected;
  const remark = note ?? (query.currentData?.items.length === 0 && empty);
  const notes =
    (corrected ?? remark) ? (
      <>
        <CorrectionNote corrected={corrected} />
        {remark}
      </>
    ) : null;
  const card = selected ? renderPreview(selected) : notes;

  return (
    <QueryState query={query} skeleton={<Skeleton height="100%" radius={0} />}>
      <PinMap
        pins={pins}
        counts={counts}
        origin={origin}
        selectedId={selected?.id ?? null}
        onSelect={(pin) => setSelectedId(pin?.id)}
        bottomInset={card ? cardHeight : 0}
        noteHeight={notes ? noteHeight : 0}
      />
      {card && (
        <View
          aria-live="polite"
          onLayout={({ nativeEvent: { layout } }) => {
            setCardHeight(layout.height);
            if (!selected) setNoteHeight(layout.height);
          }}
          style={styles.card}
        >
          {card}
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: space.xs,
    padding: space.gutter,
    paddingTop: 0,
    pointerEvents: 'box-none',
  },
});
