import { StyleSheet } from 'react-native';
import { Tick } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function SelectBox({ label, selected, onPress }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      selected={selected}
      onPress={onPress}
      style={styles.box}
    >
      <Tick square selected={selected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
