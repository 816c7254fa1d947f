import { useLocalSearchParams } from 'expo-router';
import { FormFrame } from '@/components/eventForm/FormFrame';
import { loadEventForm } from '@/components/eventForm/lazyScreens';
import { ScriptGate } from '@/components/shell/ScriptGate';

export default function EditEventRoute() {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  return (
    <ScriptGate load={loadEventForm} whileLoading={<FormFrame />}>
      {({ EditEventScreen }) => <EditEventScreen key={id} id={id} date={date} />}
    </ScriptGate>
  );
}
