import { linkTokenIn } from '@debei/core/links/addresses';
import { useLocalSearchParams } from 'expo-router';
import { LinkScreen } from '@/components/invite/LinkScreen';

export default function LinkRoute() {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <LinkScreen key={token} token={linkTokenIn(token)} />;
}
