import { Button, type Action } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  action: Action;
}

/** An empty or failed state, small enough to lie on the map. */
export function MapNote({ title, action }: Props) {
  return (
    <Card compact>
      <Text variant="strong" align="center">
        {title}
      </Text>
      <Button {...action} compact />
    </Card>
  );
}
