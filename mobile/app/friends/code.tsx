export { CodeScreen as default } from '@/components/friends/CodeScreen';
