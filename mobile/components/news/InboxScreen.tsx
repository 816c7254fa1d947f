import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChatList } from '@/components/chat/list/ChatList';
import { useUnreadMessages } from '@/components/chat/list/useUnreadMessages';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/theme/tokens';
import { NewsList } from './NewsList';
import { useUnseen } from './useUnseen';

export function InboxScreen() {
  const { t } = useTranslation();
  const tab = useLocalSearchParams<{ tab?: string }>().tab === 'news' ? 'news' : 'chats';
  const options = [
    { value: 'chats', label: t('chat.list.title'), count: useUnreadMessages() },
    { value: 'news', label: t('news.title'), count: useUnseen().unread },
  ];
  return (
    <Screen scroll={false} header={<BackHeader title={t('news.inbox')} />}>
      <Segmented
        hideLabel
        label={t('news.inbox')}
        options={options}
        value={tab}
        onChange={(chosen) => router.setParams({ tab: chosen })}
        style={styles.segments}
      />
      {tab === 'news' ? <NewsList /> : <ChatList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
