import type { Conditions } from '@debei/core/schemas/weather';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/tokens';
import { chanceText, degreesText, skyIcon, skyText } from './presentation';

interface Props {
  forecast: Conditions;
  allDay?: boolean;
  expanded: boolean;
  onToggle: () => void;
}

export function ForecastHeadline({ forecast, allDay, expanded, onToggle }: Props) {
  const { t } = useTranslation();
  const chance = chanceText(t, forecast);
  return (
    <Touchable aria-expanded={expanded} onPress={onToggle} style={styles.row}>
      <Icon icon={skyIcon(forecast)} size={40} color="accent" />
      <Text variant="title" style={styles.degrees}>
        {degreesText(forecast)}
      </Text>
      <View style={styles.words}>
        <Text variant="strong">{skyText(t, forecast)}</Text>
        {chance !== null && (
          <Text variant="small" color="softInk">
            {t(allDay ? 'weather.atMidday' : 'weather.atStart', { chance })}
          </Text>
        )}
      </View>
      <Icon icon={expanded ? ChevronUp : ChevronDown} color="softInk" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  degrees: { marginHorizontal: space.xs },
  words: { flex: 1 },
});
