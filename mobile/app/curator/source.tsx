export { SourceScreen as default } from '@/components/curator/sources/SourceScreen';
