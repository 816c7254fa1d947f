import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { SwitchMark } from './SwitchMark';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...content }: Props) {
  return (
    <Touchable
      role="switch"
      selected={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <SwitchMark on={value} />
    </Touchable>
  );
}
