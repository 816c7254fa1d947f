import { forecastFact, turnoutFact, type GlanceFact } from '@debei/core/links/glance-words';
import type { Glance } from '@debei/core/schemas/invite';
import type { LucideIcon } from 'lucide-react-native';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { skyIcon } from '@/components/weather/presentation';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/tokens';

/** How many are coming, and the forecast if there is one. */
export function GlanceCard({ glance }: { glance: Glance }) {
  const { locale, today } = useFormat();
  const { forecast } = glance;
  return (
    <Card style={styles.card}>
      <Fact icon={Users} {...turnoutFact(locale, glance, today)} />
      {forecast && (
        <Fact
          icon={skyIcon(forecast)}
          {...forecastFact(locale, forecast)}
          credit={forecast.credit?.text}
        />
      )}
    </Card>
  );
}

function Fact({
  icon,
  figure,
  detail,
  credit,
}: GlanceFact & { icon: LucideIcon; credit?: string }) {
  return (
    <View style={styles.fill}>
      <View style={styles.figure}>
        <Icon icon={icon} color="accent" />
        <Text variant="heading" style={styles.fill}>
          {figure}
        </Text>
      </View>
      {detail ? (
        <Text variant="small" color="softInk">
          {detail}
        </Text>
      ) : null}
      {credit ? (
        <Text variant="caption" color="softInk">
          {credit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.lg },
  fill: { flex: 1 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
