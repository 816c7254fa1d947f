import type { Place } from '@debei/core/schemas/place';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useGetPlaceQuery } from '@/api/places';
import { FormFrame, FormSkeleton } from '@/components/eventForm/FormFrame';
import { QueryState } from '@/components/shell/QueryState';
import { PlaceForm } from './PlaceForm';

export function PlaceFormScreen() {
  const { id, copyOf } = useLocalSearchParams<{ id?: string; copyOf?: string }>();
  const sourceId = id ?? copyOf;
  return sourceId ? <FromPlace key={sourceId} sourceId={sourceId} id={id} /> : <PlaceForm />;
}

/** Starts the form from the place as it is now, and has an edit follow it. */
function FromPlace({ sourceId, id }: { sourceId: string; id?: string }) {
  const query = useGetPlaceQuery(sourceId);
  const [start, setStart] = useState<Place>();
  if (!start && query.data && !query.isFetching) setStart(query.data);

  if (start) return <PlaceForm id={id} start={(id ? query.data : undefined) ?? start} />;
  return (
    <FormFrame>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        <FormSkeleton />
      </QueryState>
    </FormFrame>
  );
}
