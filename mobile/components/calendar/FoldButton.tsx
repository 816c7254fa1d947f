import { StyleSheet } from 'react-native';
import { Button, type Action } from '@/components/ui/Button';

/** The line under a list that shows the rest of it, or folds it again. */
export function FoldButton(action: Action) {
  return <Button {...action} variant="quiet" compact style={styles.button} />;
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
