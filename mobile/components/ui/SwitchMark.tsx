import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';

export interface SwitchMarkProps {
  on: boolean;
}

/** The platform's switch, for show: the row around it takes the taps and speaks for it. */
export function SwitchMark({ on }: SwitchMarkProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.passive}>
      <Switch
        value={on}
        thumbColor={colors.onArtwork}
        trackColor={{ true: colors.accent, false: colors.grey }}
        ios_backgroundColor={colors.grey}
      />
    </View>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
