import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface Props {
  where: string | null;
  distance?: string;
}

/** "Alte Werft · 1,2 km" on one line. A long name gives way, the distance never does. */
export function Whereabouts({ where, distance }: Props) {
  return (
    <View style={styles.line}>
      <Text variant="small" color="softInk" numberOfLines={1} style={styles.where}>
        {where}
      </Text>
      {distance && (
        <Text variant="small" color="softInk" style={styles.distance}>
          {where ? `\u00A0· ${distance}` : distance}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  where: { flexShrink: 1 },
  distance: { flexShrink: 0 },
});
