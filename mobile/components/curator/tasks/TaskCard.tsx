import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/tokens';

export type TaskAction = ComponentProps<typeof Button>;

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  /** What kind of task it is. */
  kicker: string;
  title: string;
  children?: ReactNode;
  /** The likeliest comes last. */
  actions: TaskAction[];
}

/** One thing to decide, with all that it takes to decide it. */
export function TaskCard({ icon, tone = 'accent', kicker, title, children, actions }: Props) {
  return (
    <Card role="group" aria-label={`${kicker}: ${title}`} style={styles.card}>
      <View style={styles.top}>
        <IconTile icon={icon} tone={tone} size={40} />
        <View style={styles.words}>
          <Text variant="caption" weight="bold" color={tone === 'danger' ? tone : 'accent'}>
            {kicker}
          </Text>
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
        </View>
      </View>
      {children}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            compact
            vanishes
            variant={index === actions.length - 1 ? 'primary' : 'secondary'}
            {...action}
            style={styles.action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', paddingBottom: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: 'auto' },
  action: { flexGrow: 1 },
});
