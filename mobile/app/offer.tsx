import { curatorRoute } from '@/components/curator/curatorRoute';

export default curatorRoute('OfferScreen');
