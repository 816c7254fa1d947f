export { InterestsScreen as default } from '@/components/profile/InterestsScreen';
