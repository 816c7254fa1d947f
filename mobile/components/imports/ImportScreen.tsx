import { useLocalSearchParams } from 'expo-router';
import { ImportForm } from './ImportForm';
import { ImportRunScreen } from './ImportRunScreen';

/** A run has an address of its own, so that Back returns to the form and a reload resumes it. */
export function ImportScreen() {
  const { run, kind } = useLocalSearchParams<{ run?: string; kind?: string }>();
  return run ? (
    <ImportRunScreen id={run} />
  ) : (
    <ImportForm kind={kind === 'places' ? kind : 'events'} />
  );
}
