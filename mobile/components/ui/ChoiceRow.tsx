import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  selected: boolean;
  onPress: () => void;
  /** A check box rather than a radio button. */
  multiple?: boolean;
  disabled?: boolean;
}

export function ChoiceRow({ selected, onPress, multiple, disabled, ...content }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <View style={[styles.mark, multiple && styles.square, selected && styles.selected]}>
        {selected && <Icon icon={Check} size={15} strokeWidth={3} color="onAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.grey,
  },
  square: { borderRadius: 8 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
