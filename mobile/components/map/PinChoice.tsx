import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/tokens';
import { PinFace } from './MarkerFace';
import type { Pin } from './types';

interface Props {
  title: string;
  pins: Pin[];
  onSelect: (pin: Pin | null) => void;
}

/** Lists pins that lie too close together to be tapped apart. */
export function PinChoice({ title, pins, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <Card flush style={styles.card}>
      <View style={styles.row}>
        <Text variant="heading" level={2} style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={X}
          variant="plain"
          label={t('common.close')}
          onPress={() => onSelect(null)}
        />
      </View>
      <FlatList
        data={pins}
        renderItem={({ item }) => (
          <Touchable aria-label={item.label} onPress={() => onSelect(item)} style={styles.row}>
            <PinFace motif={item.motif} count={item.count} />
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {item.label}
            </Text>
          </Touchable>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: space.gutter,
    maxHeight: '46%',
    paddingVertical: space.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
  title: { flex: 1, minWidth: 0, paddingLeft: space.sm },
  name: { flex: 1, minWidth: 0 },
});
