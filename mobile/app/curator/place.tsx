export { PlaceFormScreen as default } from '@/components/curator/PlaceFormScreen';
