import { GROUP_COLORS } from '@debei/core/vocabulary';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

const NAMES = Object.keys(GROUP_COLORS) as (keyof typeof GROUP_COLORS)[];
// On a narrow phone they break into two even lines.
const HALVES = [NAMES.slice(0, 4), NAMES.slice(4)];

interface Props {
  value: string;
  onChange: (color: string) => void;
}

export function ColorField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { groupColor } = useTheme();
  const chosen = NAMES.find((name) => GROUP_COLORS[name] === value);
  const hint = chosen && t('groups.colorHint', { color: t(`vocabulary.color.${chosen}`) });

  const swatch = (name: keyof typeof GROUP_COLORS) => (
    <Touchable
      key={name}
      role="radio"
      aria-label={t(`vocabulary.color.${name}`)}
      selected={name === chosen}
      onPress={() => onChange(GROUP_COLORS[name])}
      style={styles.centred}
    >
      <View
        style={[styles.centred, styles.swatch, { backgroundColor: groupColor(GROUP_COLORS[name]) }]}
      >
        {name === chosen && <Icon icon={Check} strokeWidth={3} color="onAccent" />}
      </View>
    </Touchable>
  );

  return (
    <Field label={t('groups.color')} hint={hint}>
      <View role="radiogroup" aria-label={t('groups.color')} style={styles.lines}>
        {HALVES.map((half) => (
          <View key={half[0]} style={styles.half}>
            {half.map(swatch)}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 36, height: 36, borderRadius: radius.round },
});
