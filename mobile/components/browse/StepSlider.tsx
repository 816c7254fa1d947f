import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { size } from '@/theme/tokens';

export interface StepSliderProps {
  label: string;
  /** What a screen reader says in place of the step's number. */
  valueText: string;
  /** Counted from 0. */
  step: number;
  lastStep: number;
  onChange: (step: number) => void;
}

export function StepSlider({ label, valueText, step, lastStep, onChange }: StepSliderProps) {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={0}
      maximumValue={lastStep}
      step={1}
      value={step}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.grey}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: size.target } });
