import SpellCheck from 'lucide-react-native/icons/spell-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { space } from '@/theme/tokens';

interface Props {
  /** What the server searched for instead, if it did. */
  corrected: string | undefined;
  /** A list's header has no gutters of its own. */
  inList?: boolean;
}

export function CorrectionNote({ corrected, inList }: Props) {
  const { t } = useTranslation();
  if (!corrected) return null;
  return (
    <Banner
      icon={SpellCheck}
      message={t('discover.corrected', { corrected })}
      style={inList && styles.inList}
    />
  );
}

const styles = StyleSheet.create({
  inList: { marginHorizontal: space.gutter, marginBottom: space.sm },
});
