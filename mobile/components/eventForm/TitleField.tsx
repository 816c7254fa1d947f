import { LIMITS } from '@debei/core/limits';
import { useTranslation } from 'react-i18next';
import { PictureField } from '@/components/pictures/PictureField';
import type { PictureChoice } from '@/components/pictures/usePictureChoice';
import { FormTextField } from '@/components/ui/FormTextField';
import { themedStyles } from '@/theme/themedStyles';
import type { DraftForm } from './draft';
import type { DraftProps } from './useDraft';

interface Props extends DraftProps {
  control: DraftForm['control'];
  picture: PictureChoice;
  autoFocus: boolean;
}

/** The title, beside the event's picture or artwork. */
export function TitleField({ control, draft, errorOf, picture, autoFocus }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PictureField
      subject={{ ...draft, id: draft.category }}
      choice={picture}
      error={errorOf('picture')}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('eventForm.title')}
        placeholder={t('eventForm.titleExample')}
        limit={LIMITS.title}
        autoFocus={autoFocus}
        autoComplete="off"
        enterKeyHint="done"

        inputStyle={styles.input}
      />
    </PictureField>
  );
}

const useStyles = themedStyles(({ type }) => ({
  input: { fontFamily: type.heading.fontFamily, fontSize: type.heading.fontSize },
}));
