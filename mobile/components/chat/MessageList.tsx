import type { Person } from '@debei/core/schemas/user';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { PersonSheet } from '@/components/people/PersonSheet';
import { IconButton } from '@/components/ui/IconButton';
import { themedStyles } from '@/theme/themedStyles';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import type { Row } from './rows';

/** Within this share of its height from the end, the list moves along with new messages. */
const NEAR_END = 0.25;
const ANCHORED_AT_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  // Halfway through an animation the list is not at its end, and would stop following.
  animateAutoScrollToBottom: false,
};

interface Props {
  rows: Row[];
  /** Stands above the oldest row. */
  header?: ReactElement;
  onStartReached?: () => void;
}

export function MessageList({ rows, header, onStartReached }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<FlashListRef<Row>>(null);
  const [person, setPerson] = useState<Person | null>(null);
  const [pressed, setPressed] = useState<Row | null>(null);
  /** While scrolled away from the end: the row that was the newest then. */
  const [leftAt, setLeftAt] = useState<string>();

  const newest = rows.at(-1);
  const justWritten = newest?.status && newest.key;
  const showNewest = useCallback(() => void list.current?.scrollToEnd({ animated: false }), []);
  const isOwnMessageBelow = Boolean(leftAt && justWritten && justWritten !== leftAt);
  useEffect(() => {
    if (isOwnMessageBelow) showNewest();
  }, [isOwnMessageBelow, showNewest]);

  function trackEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement: view } = nativeEvent;
    const isAway = contentSize.height - contentOffset.y > view.height * (1 + NEAR_END);
    setLeftAt((key) => (isAway ? (key ?? newest?.key) : undefined));
  }

  const renderRow = useCallback(
    ({ item }: { item: Row }) => (
      <MessageRow row={item} onAuthor={setPerson} onOptions={setPressed} />
    ),
    [],
  );
  const seen = rows.findIndex(({ key }) => key === leftAt) + 1;

  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        testID="messages"
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ status }) => (status ? 'mine' : 'theirs')}
        maintainVisibleContentPosition={ANCHORED_AT_END}
        ListHeaderComponent={header}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        onScroll={trackEnd}
        keyboardShouldPersistTaps="handled"
        // A browser takes the list's own scrolling for a drag too.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      />
      {leftAt && (
        <IconButton
          icon={ChevronDown}
          label={t('chat.newest')}
          count={seen && rows.length - seen}
          onPress={showNewest}
          style={styles.toNewest}
        />
      )}
      <PersonSheet person={person} onClose={() => setPerson(null)} />
      {pressed && <MessageSheet row={pressed} onClose={() => setPressed(null)} />}
    </View>
  );
}

const useStyles = themedStyles(({ shadow, space }) => ({
  fill: { flex: 1 },
  toNewest: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.md,
    boxShadow: shadow.floating,
  },
}));
