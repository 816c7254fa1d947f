import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Tick } from './Tick';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  selected: boolean;
  onPress: () => void;
  /** A check box rather than a radio button. */
  multiple?: boolean;
  disabled?: boolean;
}

export function ChoiceRow({ selected, onPress, multiple, disabled, ...content }: Props) {
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <Tick square={multiple} selected={selected} />
    </Touchable>
  );
}
