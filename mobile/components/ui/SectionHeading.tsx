import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/theme/tokens';
import { Button, type Action } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  /** A quiet figure at the right, such as "24 going". */
  detail?: string;
  action?: Action;
  /** Drops the room above, at the top of a card. */
  inCard?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, detail, action, inCard, style }: Props) {
  return (
    <View style={[styles.row, !inCard && styles.spaced, style]}>
      <Text variant="heading" level={2} style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="small" color="softInk">
          {detail}
        </Text>
      ) : null}
      {action && <Button {...action} variant="quiet" compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  spaced: { paddingTop: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -10, marginRight: -space.xs },
});
