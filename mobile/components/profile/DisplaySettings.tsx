import { LOCALES } from '@debei/core/vocabulary';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { appearanceChosen, languageChosen } from '@/store/preferences';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplaySettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  return (
    <Card compact>
      <Segmented
        label={t('profile.language')}
        options={LOCALES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
        value={language}
        onChange={(value) => dispatch(languageChosen(value))}
      />
      <Segmented
        label={t('profile.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => dispatch(appearanceChosen(value))}
      />
    </Card>
  );
}
