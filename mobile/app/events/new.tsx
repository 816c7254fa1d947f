import { useLocalSearchParams } from 'expo-router';
import { FormFrame } from '@/components/eventForm/FormFrame';
import { loadEventForm } from '@/components/eventForm/lazyScreens';
import { ScriptGate } from '@/components/shell/ScriptGate';

export default function NewEventRoute() {
  const params = useLocalSearchParams();
  return (
    <ScriptGate load={loadEventForm} whileLoading={<FormFrame />}>
      {({ NewEventScreen }) => <NewEventScreen params={params} />}
    </ScriptGate>
  );
}
