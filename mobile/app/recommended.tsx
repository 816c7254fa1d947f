export { RecommendedScreen as default } from '@/components/discover/RecommendedScreen';
