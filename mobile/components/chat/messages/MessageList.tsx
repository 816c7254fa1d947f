import type { Person } from '@debei/core/schemas/user';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { PersonSheet } from '@/components/people/PersonSheet';
import { IconButton } from '@/components/ui/IconButton';
import { themedStyles } from '@/theme/themedStyles';
import type { EndAnchor, EndAnchoredListProps } from './endAnchor';
import { EndAnchoredList } from './EndAnchoredList';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import type { Row } from './rows';

interface Props extends Pick<EndAnchoredListProps, 'rows' | 'header' | 'onStartReached'> {
  /** The last message that was written on this device. Each new one is scrolled to. */
  lastWritten?: string;
}

export function MessageList({ rows, lastWritten, ...rest }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<EndAnchor>(null);
  const height = useRef(0);
  const [person, setPerson] = useState<Person | null>(null);
  const [pressed, setPressed] = useState<Row | null>(null);
  /** While scrolled away from the end: the row that was the newest then. */
  const [leftAt, setLeftAt] = useState<string>();
  const seen = rows.findIndex(({ key }) => key === leftAt) + 1;

  useEffect(() => {
    if (lastWritten) list.current?.scrollToEnd();
  }, [lastWritten]);

  /** A keyboard takes more room than still counts as near the end. */
  function keepEndInView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < height.current && !leftAt) list.current?.scrollToEnd();
    height.current = layout.height;
  }

  return (
    <View onLayout={keepEndInView} style={styles.fill}>
      <EndAnchoredList
        {...rest}
        ref={list}
        rows={rows}
        renderRow={(row) => <MessageRow row={row} onAuthor={setPerson} onOptions={setPressed} />}
        onScroll={(isAway) => setLeftAt(isAway ? (leftAt ?? rows.at(-1)?.key) : undefined)}
      />
      {leftAt && (
        <IconButton
          icon={ChevronDown}
          label={t('chat.newest')}
          count={seen && rows.length - seen}
          onPress={() => list.current?.scrollToEnd()}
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
