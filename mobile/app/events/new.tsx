import { useLocalSearchParams } from 'expo-router';
import { Suspense } from 'react';
import { FormFrame } from '@/components/eventForm/FormFrame';
import { NewEvent } from '@/components/eventForm/lazyScreens';

export default function NewEventRoute() {
  const params = useLocalSearchParams();
  return (
    <Suspense fallback={<FormFrame />}>
      <NewEvent params={params} />
    </Suspense>
  );
}
