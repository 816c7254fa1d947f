import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { themedStyles } from '@/theme/themedStyles';
import { PinChoice } from './PinChoice';
import type { PinMapState } from './usePinMap';

interface Props {
  map: PinMapState;
  onZoom?: (steps: number) => void;
}

/** What floats over a map of pins. */
export function MapControls({ map: { choice, select, showMyArea }, onZoom }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.buttons}>
        {onZoom && <IconButton icon={Plus} label={t('map.zoomIn')} onPress={() => onZoom(1)} />}
        {onZoom && <IconButton icon={Minus} label={t('map.zoomOut')} onPress={() => onZoom(-1)} />}
        {showMyArea && (
          <IconButton icon={LocateFixed} label={t('map.showMyArea')} onPress={showMyArea} />
        )}
      </View>
      {choice && <PinChoice {...choice} onSelect={select} />}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  // In a row they stay above the region as the map opens.
  buttons: {
    position: 'absolute',
    top: space.md,
    right: space.gutter,
    flexDirection: 'row',
    gap: space.sm,
  },
}));
