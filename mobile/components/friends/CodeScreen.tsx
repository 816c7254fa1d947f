import type { Person } from '@debei/core/schemas/user';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonSheet } from '@/components/people/PersonSheet';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { MyCode } from './MyCode';
import { Requests } from './Requests';
import { Scanner } from './Scanner';

export function CodeScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ side?: string }>();
  const isFocused = useIsFocused();
  const [side, setSide] = useState(params.side === 'scan' ? 'scan' : 'mine');
  const [person, setPerson] = useState<Person | null>(null);
  return (
    <Screen header={<BackHeader title={t('friends.code.title')} fallback="/friends" />}>
      <Segmented
        hideLabel
        label={t('friends.code.title')}
        options={[
          { value: 'mine', label: t('friends.code.mine'), icon: QrCode },
          { value: 'scan', label: t('friends.scan.tab'), icon: ScanLine },
        ]}
        value={side}
        onChange={setSide}
      />
      {side === 'mine' ? <MyCode /> : isFocused && <Scanner />}
      <Requests direction="incoming" brief onOpen={setPerson} />
      <PersonSheet person={person} onClose={() => setPerson(null)} />
    </Screen>
  );
}
