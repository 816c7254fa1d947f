import { selectOnline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';

/** False while the device has no network or the server does not answer. */
export const useOnline = (): boolean => useAppSelector(selectOnline);
