import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useScript } from '@/hooks/useScript';
import { themedStyles } from '@/theme/themedStyles';
import type { Maps, Size } from './types';

interface Props {
  decorative?: boolean;
  style: StyleProp<ViewStyle>;
  children: (maps: Maps, size: Size) => ReactNode;
}

/** One import for both, because Metro moves what two chunks share into the first screen's scripts. */
const loadMaps = () => import('./maps');

/** Measures a map's room and loads its code on first use. */
export function MapFrame({ decorative, style, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [maps, retry] = useScript(loadMaps);
  const [size, setSize] = useState<Size>();

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In the browser a screen has no size while another covers it.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      testID="map-frame"
      aria-hidden={decorative}
      onLayout={measure}
      style={[styles.frame, style]}
    >
      {maps.status === 'loading' && <Skeleton height="100%" radius={0} />}
      {(maps.status === 'failed' || maps.status === 'offline') && (
        <View style={styles.failed}>
          <Text color="softInk" align="center">
            {t('map.failed')}
          </Text>
          {!decorative && (
            <Button label={t('common.retry')} variant="secondary" onPress={() => void retry()} />
          )}
        </View>
      )}
      {maps.status === 'ready' && size && children(maps.code.availableMaps(), size)}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mapOutside },
  failed: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
}));
