import { lazyScreen } from '@/components/curator/lazyScreen';

export default lazyScreen('SourceScreen');
