import { useLocalSearchParams } from 'expo-router';
import { useSourcesQuery } from '@/api/sources';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { ImportForm } from './ImportForm';
import { ImportRunScreen } from './ImportRunScreen';
import { useOffer } from './useOffer';

/** A run has an address of its own, so that Back returns to the form and a reload resumes it. */
export function ImportScreen() {
  const params =
    useLocalSearchParams<Partial<Record<'run' | 'kind' | 'from' | 'source' | 'offer', string>>>();
  const sources = useSourcesQuery(undefined, { skip: !params.source });
  const { offer, isLoading } = useOffer(params.offer);
  const kind = params.kind === 'places' ? 'places' : 'events';
  if (params.run) return <ImportRunScreen id={params.run} kind={kind} />;
  if (sources.isLoading || isLoading)
    return (
      <Screen header={<BackHeader fallback="/curator" />}>
        <SkeletonRows />
      </Screen>
    );

  const source = sources.data?.find(({ id }) => id === params.source);
  return (
    <ImportForm
      way={params.from === 'address' || offer?.address ? 'address' : kind}
      source={source}
      offer={offer}
    />
  );
}
