import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

interface Props {
  icon: LucideIcon;
  title: string;
  hint: string;
  count?: string;
  style?: StyleProp<ViewStyle>;
  /** The sheet that lists them. */
  children: (close: () => void) => ReactNode;
}

/** One entry that stands for many events. */
export function FoldedEvents({ icon, title, hint, count, style, children }: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Card compact flush style={style}>
        <ListRow icon={icon} title={title} value={count} onPress={() => setOpen(true)}>
          <Text variant="small" color="softInk" numberOfLines={1}>
            {hint}
          </Text>
        </ListRow>
      </Card>
      {isOpen && children(() => setOpen(false))}
    </>
  );
}
