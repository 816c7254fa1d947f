import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppDispatch } from '@/store/hooks';
import { languageChosen } from '@/store/preferences';

export function LanguageChip() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  return (
    <Chip
      icon={Languages}
      label={t(`profile.languages.${language}`)}
      aria-label={t('auth.switchLanguage')}
      onPress={() => dispatch(languageChosen(language === 'de' ? 'en' : 'de'))}
    />
  );
}
