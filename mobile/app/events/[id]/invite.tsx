import { useLocalSearchParams } from 'expo-router';
import { InviteScreen } from '@/components/invite/InviteScreen';

export default function InviteRoute() {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  return <InviteScreen key={id} id={id} date={date} />;
}
