import { useLocalSearchParams } from 'expo-router';
import { GuestsScreen } from '@/components/event/GuestsScreen';

export default function GuestsRoute() {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  return <GuestsScreen key={id} id={id} date={date} />;
}
