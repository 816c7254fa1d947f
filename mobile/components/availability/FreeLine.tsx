import type { FreeTime } from '@debei/core/availability';
import type { Instant } from '@debei/core/time';
import { Text } from '@/components/ui/Text';
import { useFreeWording } from './useFreeWording';

interface Props {
  free: FreeTime;
  now: Instant;
}

export function FreeLine({ free, now }: Props) {
  const word = useFreeWording();
  return (
    <Text variant="label" color="positive">
      {word(free, [free.mood], now)}
    </Text>
  );
}
