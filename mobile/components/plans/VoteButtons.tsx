import { ANSWERS, type Answer } from '@debei/core/vocabulary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { answerLooks } from '@/components/event/answerLooks';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/ThemeProvider';

interface Props {
  label: string;
  value: Answer | null;
  onChange: (answer: Answer) => void;
}

/** Yes, maybe and no as one control that fits beside a date. */
export function VoteButtons({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {ANSWERS.map((answer, index) => {
        const { icon, color } = answerLooks[answer];
        const selected = answer === value;
        return (
          <Touchable
            key={answer}
            aria-label={t(`vocabulary.answer.${answer}`)}
            selected={selected}
            onPress={() => !selected && onChange(answer)}
            style={[
              styles.button,
              index > 0 && styles.parted,
              selected && { backgroundColor: colors[color] },
            ]}
          >
            <Icon
              icon={icon}
              size={20}
              strokeWidth={2.4}
              color={selected ? 'onAccent' : 'softInk'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  group: {
    flexGrow: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  parted: { borderLeftWidth: 1, borderLeftColor: colors.line },
}));
