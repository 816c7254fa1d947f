import { useLocalSearchParams } from 'expo-router';
import { EditEventScreen } from '@/components/eventForm/EditEventScreen';

export default function EditEventRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEventScreen key={id} id={id} />;
}
