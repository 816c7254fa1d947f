export { PreviewScreen as default } from '@/components/curator/PreviewScreen';
