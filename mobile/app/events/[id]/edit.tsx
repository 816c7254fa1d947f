import { useLocalSearchParams } from 'expo-router';
import { Suspense } from 'react';
import { FormFrame } from '@/components/eventForm/FormFrame';
import { EditEvent } from '@/components/eventForm/lazyScreens';

export default function EditEventRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Suspense fallback={<FormFrame />}>
      <EditEvent key={id} id={id} />
    </Suspense>
  );
}
