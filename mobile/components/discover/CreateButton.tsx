import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlanEvent, type Plan } from '@/components/browse/usePlanEvent';
import { Fab } from '@/components/ui/Fab';
import { useOnline } from '@/hooks/useOnline';

/** Offline it is dimmed but still takes a tap, which is answered with the reason. */
export function CreateButton(plan: Plan) {
  const { t } = useTranslation();
  const online = useOnline();
  const open = usePlanEvent(plan);
  return (
    <View style={!online && styles.unavailable}>
      <Fab label={t('discover.create')} onPress={open} />
    </View>
  );
}

const styles = StyleSheet.create({ unavailable: { opacity: 0.45 } });
