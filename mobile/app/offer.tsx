export { OfferScreen as default } from '@/components/imports/OfferScreen';
