import { StyleSheet } from 'react-native';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Tick } from './Tick';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  selected: boolean;
  onPress: () => void;
  /** A check box rather than a radio button. */
  multiple?: boolean;
  /** Greys only the tick, since the words must stay readable. */
  disabled?: boolean;
}

export function ChoiceRow({ selected, onPress, multiple, disabled, ...content }: Props) {
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={[rowStyles.row, styles.undimmed]}
    >
      <RowContent {...content} />
      <Tick square={multiple} selected={selected} disabled={disabled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ undimmed: { opacity: 1 } });
