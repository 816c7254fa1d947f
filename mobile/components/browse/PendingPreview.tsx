import { useTranslation } from 'react-i18next';
import { refreshEverything } from '@/api/base';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useErrorText } from '@/hooks/useErrorText';
import { useAppDispatch } from '@/store/hooks';
import { MapNote } from './MapNote';

interface Props {
  query: { error?: unknown; isFetching: boolean };
}

/** Stands where a pin's card will, or says why that did not come. */
export function PendingPreview({ query }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const dispatch = useAppDispatch();
  if (query.isFetching) return <SkeletonRows count={1} />;
  return (
    <MapNote
      title={query.error ? errorText(query.error) : t('discover.pin.gone')}
      action={{ label: t('common.retry'), onPress: () => void dispatch(refreshEverything()) }}
    />
  );
}
