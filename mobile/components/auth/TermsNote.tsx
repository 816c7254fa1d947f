import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useLegalLinksQuery } from '@/api/auth';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/tokens';

/** Goes under each button that can make an account. */
export function TermsNote() {
  const { t } = useTranslation();
  const url = useLegalLinksQuery().data?.terms;
  if (!url) return null;
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(url)} style={styles.note}>
      <Text variant="small" color="softInk" align="center">
        {t('auth.accepting.lead')}
        <Text variant="small" weight="semibold" style={styles.link}>
          {t('auth.accepting.terms')}
        </Text>
        .
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'center', marginVertical: -space.xs },
  link: { textDecorationLine: 'underline' },
});
