import type { Person } from '@debei/core/schemas/user';
import { useRouter } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetFriendRequestsQuery } from '@/api/friends';
import { PersonSheet } from '@/components/people/PersonSheet';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { Requests } from './Requests';
import { useFriendCode } from './useFriendCode';
import { UsernameForm } from './UsernameForm';

export function AddFriendScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const requests = useGetFriendRequestsQuery();
  const refreshControl = usePullToRefresh(requests);
  const { share } = useFriendCode();
  const [person, setPerson] = useState<Person | null>(null);

  return (
    <Screen
      header={<BackHeader title={t('friends.add.title')} fallback="/friends" />}
      refreshControl={refreshControl}
    >
      <UsernameForm />
      <RowGroup>
        <ListRow
          icon={ScanLine}
          title={t('friends.scan.open')}
          onPress={() => router.push('/friends/code?side=scan')}
        />
        <ListRow
          icon={QrCode}
          title={t('friends.code.show')}
          onPress={() => router.push('/friends/code')}
        />
        <ListRow icon={Share2} title={t('friends.code.share')} chevron={false} onPress={share} />
      </RowGroup>
      <QueryState query={requests} skeleton={<SkeletonRows count={2} leading="avatar" />}>
        <Requests direction="incoming" onOpen={setPerson} />
        <Requests direction="outgoing" onOpen={setPerson} />
      </QueryState>
      <PersonSheet person={person} onClose={() => setPerson(null)} />
    </Screen>
  );
}
