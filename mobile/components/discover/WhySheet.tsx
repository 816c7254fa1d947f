import { signInPath } from '@debei/core/links/addresses';
import type { RecommendedCard } from '@debei/core/schemas/discover';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { InterestsRow } from '@/components/interests/InterestsRow';
import { PersonaliseSwitch } from '@/components/interests/PersonaliseSwitch';
import { LocationSettings } from '@/components/location/LocationSettings';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOptionalMe } from '@/hooks/useMe';
import { ReasonList } from './ReasonList';

interface Props {
  /** Without an event, the sheet is the answer to the offer to personalise. */
  event?: RecommendedCard;
  onClose: () => void;
}

/** Why an event is recommended, and the settings that decide it. */
export function WhySheet({ event, onClose }: Props) {
  const { t } = useTranslation();
  const me = useOptionalMe();

  function signIn(): void {
    onClose();
    router.push(signInPath({ next: '/' }));
  }

  return (
    <Sheet title={t(event ? 'discover.why.title' : 'discover.why.settings')} onClose={onClose}>
      {event && (
        <>
          <ReasonList event={event} />
          <SectionHeading title={t('discover.why.settings')} />
        </>
      )}
      {me ? (
        <RowGroup>
          <PersonaliseSwitch icon={Sparkles} />
          <InterestsRow onLeave={onClose} />
          <LocationSettings personalises={!event} />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon={Sparkles}
            title={t('auth.signIn')}
            subtitle={t('auth.forPersonal')}
            onPress={signIn}
          />
        </RowGroup>
      )}
      <Text variant="small" color="softInk">
        {t('discover.why.order')}
      </Text>
    </Sheet>
  );
}
