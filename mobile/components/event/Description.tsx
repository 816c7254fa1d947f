import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

const FOLDED_LINES = 6;
/** What fits on a line of the widest column, so that "Read more" always reveals something. */
const LINE_LENGTH = 70;

const leastLines = (text: string): number =>
  text.split('\n').reduce((lines, line) => lines + (Math.ceil(line.length / LINE_LENGTH) || 1), 0);

export function Description({ text }: { text: string }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  const isFolded = !opened && leastLines(text) > FOLDED_LINES + 1;
  return (
    <>
      <Text
        color="softInk"
        selectable={!isFolded}
        numberOfLines={isFolded ? FOLDED_LINES : undefined}
      >
        {text}
      </Text>
      {isFolded && (
        <Button
          compact
          variant="quiet"
          label={t('event.about.readMore')}
          onPress={() => setOpened(true)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', marginLeft: -space.xs, marginVertical: -space.sm },
});
