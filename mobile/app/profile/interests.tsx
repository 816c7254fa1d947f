export { InterestsScreen as default } from '@/components/interests/InterestsScreen';
