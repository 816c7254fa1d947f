export { DeskScreen as default } from '@/components/curator/DeskScreen';
