import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import type { Option } from './ChoiceChips';
import { CountBadge } from './CountBadge';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldProps {
  /** `count` says how many things are new there. */
  options: readonly (Option<Value> & { count?: number })[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}

/** One of two to four short choices, side by side. */
export function Segmented<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.track}>
        {options.map((option) => {
          const selected = option.value === value;
          const { label, count = 0 } = option;
          const color = selected ? 'onAccent' : 'ink';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={count > 0 ? t('common.withNew', { label, number: count }) : undefined}
              selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, selected && styles.selected]}
            >
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <Text variant="label" color={color} align="center" style={styles.label}>
                {label}
              </Text>
              <CountBadge count={count} inverted={selected} />
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.control - space.xs,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
