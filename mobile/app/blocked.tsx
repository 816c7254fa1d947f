export { BlockedScreen as default } from '@/components/people/BlockedScreen';
