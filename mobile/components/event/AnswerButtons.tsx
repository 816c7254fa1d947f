import { ANSWERS, type Answer } from '@debei/core/vocabulary';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { answerLooks, waitingLook } from './answerLooks';

const LEAST_WIDTH_FOR_ICON = 360;

interface Props {
  label: string;
  chosen: Answer | null;
  onChoose: (answer: Answer) => void;
  /** All places are taken, so a yes waits for one. */
  isFull?: boolean;
  vanishes?: boolean;
  style?: ViewStyle;
}

export function AnswerButtons({ label, chosen, onChoose, style, ...each }: Props) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.row, style]}>
      {ANSWERS.map((answer) => (
        <AnswerButton
          key={answer}
          {...each}
          answer={answer}
          selected={answer === chosen}
          onPress={() => onChoose(answer)}
        />
      ))}
    </View>
  );
}

interface ButtonProps extends Pick<Props, 'isFull' | 'vanishes'> {
  answer: Answer;
  selected: boolean;
  onPress: () => void;
}

/** Tighter than a plain button, so that three fit beside the chat on the narrowest phone. */
function AnswerButton({ answer, selected, isFull, ...touch }: ButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const hasRoom = useWindowDimensions().width >= LEAST_WIDTH_FOR_ICON;
  const waits = isFull && answer === 'going';
  const { icon, color } = waits ? waitingLook : answerLooks[answer];
  const fill = { backgroundColor: colors[color], borderColor: colors[color] };
  return (
    <Touchable selected={selected} {...touch} style={[styles.button, selected && fill]}>
      {selected && hasRoom && <Icon icon={icon} size={18} color="onAccent" />}
      <Text variant="strong" color={selected ? 'onAccent' : 'ink'}>
        {t(waits ? 'plans.places.wait' : `vocabulary.answer.${answer}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: {
    flexGrow: 1,
    minHeight: size.target + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
  },
}));
