import { useLocalSearchParams } from 'expo-router';
import { ImportForm } from './ImportForm';
import { ImportRunScreen } from './ImportRunScreen';

/** A run has an address of its own, so that Back returns to the form and a reload resumes it. */
export function ImportScreen() {
  const params = useLocalSearchParams<{ run?: string; kind?: string }>();
  const kind = params.kind === 'places' ? 'places' : 'events';
  return params.run ? <ImportRunScreen id={params.run} kind={kind} /> : <ImportForm kind={kind} />;
}
