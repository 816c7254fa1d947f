import type { Person } from '@debei/core/schemas/user';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { size, space } from '@/theme/tokens';
import { Bubble } from './Bubble';
import { ChatLine } from './ChatLine';
import { Refused } from './Refused';
import type { Row } from './rows';

interface Props {
  row: Row;
  onAuthor: (author: Person) => void;
  onOptions: (row: Row) => void;
}

function DaySeparator({ day }: Pick<Row, 'day'>) {
  return (
    <Text variant="small" color="softInk" align="center" level={2} style={styles.day}>
      {useFormat().dayHeading(day)}
    </Text>
  );
}

function Face({ row: { author, endsRun }, onAuthor }: Omit<Props, 'onOptions'>) {
  const avatar = endsRun && <Avatar user={author} size={32} />;
  if (!avatar || !author) return <View style={styles.face}>{avatar}</View>;
  return (
    <Touchable aria-label={author.displayName} onPress={() => onAuthor(author)} style={styles.face}>
      {avatar}
    </Touchable>
  );
}

/** Every message that arrives makes all rows anew, though it changes one at most. */
const isUnchanged = ({ row, ...rest }: Props, { row: next, ...nextRest }: Props): boolean =>
  shallowEqual(row, next) && shallowEqual(rest, nextRest);

export const MessageRow = memo(function MessageRow({ row, onAuthor, onOptions }: Props) {
  return (
    <View style={[styles.row, row.endsRun && styles.endOfRun]}>
      {row.startsDay && <DaySeparator day={row.day} />}
      {row.line ? (
        <ChatLine line={row.line} />
      ) : (
        <View style={row.status ? styles.mine : styles.theirs}>
          {!row.status && <Face row={row} onAuthor={onAuthor} />}
          <Bubble row={row} onAuthor={onAuthor} onOptions={() => onOptions(row)} />
        </View>
      )}
      {row.refusal && <Refused clientId={row.clientId} refusal={row.refusal} />}
    </View>
  );
}, isUnchanged);

const styles = StyleSheet.create({
  row: { paddingLeft: space.sm, paddingRight: space.gutter, paddingBottom: space.xs },
  endOfRun: { paddingBottom: space.md },
  day: { paddingTop: space.sm, paddingBottom: space.md },
  mine: { flexDirection: 'row', justifyContent: 'flex-end', paddingLeft: '18%' },
  theirs: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: '10%' },
  face: { width: size.target, alignItems: 'center', justifyContent: 'flex-end' },
});
