import { LIMITS } from '@debei/core/limits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork } from '@/components/ui/Artwork';
import { FormTextField } from '@/components/ui/FormTextField';
import { useRoom } from '@/hooks/useRoom';
import { themedStyles } from '@/theme/themedStyles';
import type { Draft, DraftForm } from './draft';

interface Props {
  control: DraftForm['control'];
  draft: Draft;
  autoFocus: boolean;
}

/** The title, beside the picture that the category gives the event. */
export function TitleField({ control, draft: { category }, autoFocus }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useRoom();
  return (
    <View style={styles.row}>
      {isWide && (
        <Artwork category={category} seed={category} iconSize={34} style={styles.picture} />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('eventForm.title')}
        placeholder={t('eventForm.titleExample')}
        limit={LIMITS.title}
        autoFocus={autoFocus}
        autoComplete="off"
        enterKeyHint="done"
        style={styles.field}
        inputStyle={styles.input}
      />
    </View>
  );
}

const useStyles = themedStyles(({ radius, space, type }) => ({
  row: { flexDirection: 'row', gap: space.md },
  picture: { width: 78, height: 78, marginTop: space.xs, borderRadius: radius.card },
  field: { flex: 1 },
  input: { fontFamily: type.heading.fontFamily, fontSize: type.heading.fontSize },
}));
