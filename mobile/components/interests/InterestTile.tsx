import type { Category } from '@debei/core/vocabulary';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';

interface Props {
  category: Category;
  selected: boolean;
  onPress: () => void;
}

export function InterestTile({ category, selected, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable role="checkbox" selected={selected} onPress={onPress} style={styles.tile}>
      <Artwork category={category} seed={category} iconSize={38} style={styles.picture} />
      <Text
        variant="label"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {t(`vocabulary.categories.${category}`)}
      </Text>
      {selected && (
        <View style={styles.ring}>
          <View style={styles.tick}>
            <Icon icon={Check} size={15} strokeWidth={3} color="accent" />
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, space }) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  picture: { height: 92, borderTopLeftRadius: radius.row, borderTopRightRadius: radius.row },
  name: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  ring: {
    position: 'absolute',
    inset: -2,
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: radius.row + 2,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
