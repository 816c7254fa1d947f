import { memo } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Motif } from '@/theme/motifs';
import { themedStyles } from '@/theme/themedStyles';
import { onlyPin, type MapMarker } from './markers';

/** Every face is centred in a box of this size: Android cuts off what reaches beyond it. */
export const FACE_SIZE = 56;
const MOST_SHOWN = 999;

interface PinFaceProps {
  motif: Motif;
  count?: number;
  selected?: boolean;
  approximate?: boolean;
}

export function PinFace({ motif, count = 1, selected, approximate }: PinFaceProps) {
  const styles = useStyles();
  const fill = { backgroundColor: motif.gradient[0] };
  return (
    <View collapsable={false} style={styles.box}>
      {approximate && <View style={[styles.haze, { borderColor: motif.gradient[1] }]} />}
      {selected && <View style={styles.selection} />}
      <View style={[styles.disc, selected && styles.large, fill]}>
        <Icon icon={motif.icon} size={selected ? 22 : 18} color="onArtwork" />
      </View>
      {count > 1 && <CountBadge count={count} style={styles.count} />}
    </View>
  );
}

export function OriginFace() {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.box}>
      <View style={[styles.halo, styles.origin, styles.originHalo]} />
      <View style={[styles.disc, styles.origin, styles.originDot]} />
    </View>
  );
}

interface Props {
  marker: MapMarker;
  selected: boolean;
}

export const MarkerFace = memo(function MarkerFace({ marker, selected }: Props) {
  const styles = useStyles();
  const { count } = marker;
  const pin = onlyPin(marker);
  if (pin)
    return (
      <PinFace motif={pin.motif} count={count} selected={selected} approximate={pin.approximate} />
    );
  return (
    <View collapsable={false} style={styles.box}>
      <View style={selected ? styles.selection : styles.halo} />
      <View style={[styles.disc, (selected || count > 99) && styles.large]}>
        <Text variant="label" weight="bold" color="onAccent" allowFontScaling={false}>
          {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
        </Text>
      </View>
    </View>
  );
});

const circle = (size: number) => ({ width: size, height: size, borderRadius: size / 2 });

const useStyles = themedStyles(({ colors }) => ({
  box: { width: FACE_SIZE, height: FACE_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: {
    ...circle(38),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onArtwork,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 4px -1px ${colors.scrim}`,
  },
  large: circle(44),
  halo: { ...circle(50), position: 'absolute', backgroundColor: colors.accent, opacity: 0.2 },
  haze: { ...circle(FACE_SIZE), position: 'absolute', borderWidth: 2, borderStyle: 'dashed' },
  selection: { ...circle(52), position: 'absolute', backgroundColor: colors.ink },
  count: { position: 'absolute', top: 2, right: 0 },
  origin: { backgroundColor: colors.ink, borderColor: colors.surface },
  originHalo: circle(34),
  originDot: circle(16),
}));
