import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { CalendarFeedSheet } from './CalendarFeedSheet';

export function CalendarFeedRow() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={CalendarSync}
          title={t('device.feed.title')}
          subtitle={t('device.feed.hint')}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {isOpen && <CalendarFeedSheet onClose={() => setOpen(false)} />}
    </>
  );
}
