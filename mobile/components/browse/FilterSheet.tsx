import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/theme/tokens';

export interface FilterProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

interface Props<Value> extends Omit<FilterProps<Value>, 'value'> {
  title: string;
  draft: Value;
  /** The value that filters nothing out. */
  none: Value;
  invalid?: boolean;
  children: ReactNode;
}

export function FilterSheet<Value>({ draft, none, invalid, onChange, ...sheet }: Props<Value>) {
  const { t } = useTranslation();
  const leaveWith = (value: Value) => (): void => {
    onChange(value);
    sheet.onClose();
  };
  const footer = (
    <View style={styles.buttons}>
      <Button
        label={t('common.reset')}
        variant="secondary"
        onPress={leaveWith(none)}
        style={styles.button}
      />
      <Button
        label={t('common.apply')}
        disabled={invalid}
        onPress={leaveWith(draft)}
        style={styles.button}
      />
    </View>
  );
  return <Sheet {...sheet} footer={footer} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
