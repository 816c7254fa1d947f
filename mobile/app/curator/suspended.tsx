export { SuspendedScreen as default } from '@/components/curator/SuspendedScreen';
