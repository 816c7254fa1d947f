import { useLocalSearchParams } from 'expo-router';
import { PlaceScreen } from '@/components/places/PlaceScreen';

export default function PlaceRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlaceScreen key={id} id={id} />;
}
