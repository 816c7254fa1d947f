import { DISTRICT_SHAPES, TOWN_SHAPES } from '@debei/core/region/boundaries';
import type { Shape } from '@debei/core/region/shape';
import { geoPath } from 'd3-geo';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeProvider';
import { projection, scaleAt, viewOf, type Camera } from '../camera';
import type { Size } from '../types';

interface Props {
  camera: Camera;
  size: Size;
  highlightedTown?: string;
}

const draw = geoPath(projection).digits(1);
const outlineOf = ({ ring }: Shape): string => draw({ type: 'Polygon', coordinates: [ring] }) ?? '';

const TOWN_OUTLINES = new Map(TOWN_SHAPES.map((shape) => [shape.name, outlineOf(shape)]));
const ALL_TOWNS = [...TOWN_OUTLINES.values()].join('');
const ALL_DISTRICTS = DISTRICT_SHAPES.map(outlineOf).join('');

/** Saarland with the borders of its towns and districts. */
export function Land({ camera, size, highlightedTown }: Props) {
  const { colors } = useTheme();
  const scale = scaleAt(camera.zoom);
  const { x, y } = viewOf(camera, size)({ x: 0, y: 0 });
  return (
    <View aria-hidden style={styles.land}>
      <Svg width={size.width} height={size.height}>
        <G transform={`matrix(${scale} 0 0 ${scale} ${x} ${y})`} strokeLinejoin="round">
          <Path
            d={ALL_TOWNS}
            fill={colors.mapLand}
            stroke={colors.mapTownBorder}
            strokeWidth={1 / scale}
          />
          <Path
            d={ALL_DISTRICTS}
            fill="none"
            stroke={colors.mapDistrictBorder}
            strokeWidth={1.25 / scale}
          />
          {highlightedTown ? (
            <Path
              d={TOWN_OUTLINES.get(highlightedTown)}
              fill={colors.accentTint}
              stroke={colors.accent}
              strokeOpacity={0.6}
              strokeWidth={1.25 / scale}
            />
          ) : null}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Or it would cover the map's focus ring.
  land: { position: 'absolute', zIndex: -1, pointerEvents: 'none' },
});
