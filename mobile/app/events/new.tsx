import { useLocalSearchParams } from 'expo-router';
import { NewEventScreen } from '@/components/eventForm/NewEventScreen';

export default function NewEventRoute() {
  return <NewEventScreen params={useLocalSearchParams()} />;
}
