import { REGION_CREDITS } from '@debei/core/region/credits';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/ui/BackHeader';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';

const DESIGN_CREDITS = [
  { subject: 'fonts', credit: 'Bricolage Grotesque, Figtree (SIL Open Font License 1.1)' },
  { subject: 'icons', credit: 'Lucide (ISC)' },
  { subject: 'software', credit: 'React Native, Expo (MIT)' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen header={<BackHeader title={t('profile.credits.title')} fallback="/profile" />}>
      <RowGroup>
        <ListRow
          leading={<Logo size={48} />}
          title="Debei"
          subtitle={version && t('profile.credits.version', { version })}
        />
      </RowGroup>
      <SectionHeading title={t('profile.credits.region')} />
      <RowGroup>
        {REGION_CREDITS.map(({ subject, credit }) => (
          <ListRow key={subject} title={t(`map.credits.${subject}`)} subtitle={credit} />
        ))}
      </RowGroup>
      <SectionHeading title={t('profile.credits.madeWith')} />
      <RowGroup>
        {DESIGN_CREDITS.map(({ subject, credit }) => (
          <ListRow key={subject} title={t(`profile.credits.${subject}`)} subtitle={credit} />
        ))}
      </RowGroup>
    </Screen>
  );
}
