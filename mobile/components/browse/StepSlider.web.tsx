import { useTheme } from '@/theme/ThemeProvider';
import type { StepSliderProps } from './StepSlider';

/** The browser's own slider: the library's answers neither the keyboard nor a screen reader. */
export function StepSlider({ label, valueText, step, lastStep, onChange }: StepSliderProps) {
  const { colors, scheme, size } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      min={0}
      max={lastStep}
      value={step}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{
        height: size.target,
        margin: 0,
        accentColor: colors.accent,
        colorScheme: scheme,
        cursor: 'pointer',
      }}
    />
  );
}
