import { useLocalSearchParams } from 'expo-router';
import { FormFrame } from '@/components/eventForm/FormFrame';
import { loadEventForm } from '@/components/eventForm/lazyScreens';
import { ScriptGate } from '@/components/shell/ScriptGate';

export default function EditEventRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScriptGate load={loadEventForm} whileLoading={<FormFrame />}>
      {({ EditEventScreen }) => <EditEventScreen key={id} id={id} />}
    </ScriptGate>
  );
}
