import type { Locale } from '@debei/core/vocabulary';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { themedStyles } from '@/theme/themedStyles';

/** What happened to the event, between the messages. */
export function ChatLine({ line }: { line: Record<Locale, string> }) {
  const styles = useStyles();
  const [first, ...rest] = line[useLanguage()].split('\n');
  return (
    <View testID="chat-line" style={styles.line}>
      <Text variant="label" align="center">
        {first}
      </Text>
      {rest.length > 0 && (
        <Text variant="small" align="center">
          {rest.join('\n')}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  line: {
    alignSelf: 'center',
    maxWidth: '92%',
    marginLeft: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.accentTint,
  },
}));
