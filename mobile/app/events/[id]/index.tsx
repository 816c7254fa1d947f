import { useLocalSearchParams } from 'expo-router';
import { EventScreen } from '@/components/event/EventScreen';

export default function EventRoute() {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  return <EventScreen key={id} id={id} date={date} />;
}
