import { LIMITS } from '@debei/core/limits';
import Link from 'lucide-react-native/icons/link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { AdmissionFields } from './AdmissionFields';
import type { DraftForm } from './draft';
import type { DraftProps } from './useDraft';

/** What only a curator's public event has. */
export function PublicFields({ control, ...parts }: DraftProps & Pick<DraftForm, 'control'>) {
  const { t } = useTranslation();
  const { draft, change } = parts;
  return (
    <>
      <AdmissionFields {...parts} control={control} />
      <FormTextField
        control={control}
        name="organiser"
        label={t('eventForm.organiser')}
        icon={Megaphone}
        limit={LIMITS.organiser}
        optional
      />
      <FormTextField
        control={control}
        name="link"
        label={t('eventForm.link')}
        placeholder={t('eventForm.linkExample')}
        icon={Link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        optional
      />
      <RowGroup>
        <SwitchRow
          icon={Star}
          title={t('eventForm.recommended')}
          subtitle={t('eventForm.recommendedEffect')}
          value={draft.recommended}
          onChange={(recommended) => change({ recommended })}
        />
      </RowGroup>
    </>
  );
}
