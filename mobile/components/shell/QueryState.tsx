import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/api/errors';
import { EmptyState } from '@/components/ui/EmptyState';
import { useErrorText } from '@/hooks/useErrorText';
import { useOnline } from '@/hooks/useOnline';
import { NoConnection } from './NoConnection';

interface Props<Data> {
  /** The result of a query hook, plain or infinite. */
  query: {
    data?: Data;
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
  skeleton: ReactNode;
  /** The screen's own words for a 403, 404 or 410. */
  gone?: ReactNode;
  children: ReactNode | ((data: Data) => ReactNode);
}

/** Shows a query's data, fresh or cached, and otherwise why there is none. */
export function QueryState<Data>({ query, skeleton, gone, children }: Props<Data>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();
  const { error, isFetching } = query;
  // The reply to earlier arguments may bridge a wait, but must not pass for the answer.
  const data = error ? query.currentData : query.data;

  if (isGone(error)) {
    return (
      gone ?? (
        <EmptyState icon={MapPinOff} title={t('shell.notFound.title')} text={errorText(error)} />
      )
    );
  }
  if (data !== undefined) return typeof children === 'function' ? children(data) : children;
  if (!online) return <NoConnection />;
  if (!error || isFetching) return skeleton;
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('shell.failed')}
      text={errorText(error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
