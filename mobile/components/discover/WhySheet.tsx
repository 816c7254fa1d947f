import type { RecommendedCard } from '@debei/core/schemas/discover';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { InterestsRow } from '@/components/interests/InterestsRow';
import { PersonaliseSwitch } from '@/components/interests/PersonaliseSwitch';
import { LocationSettings } from '@/components/location/LocationSettings';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ReasonList } from './ReasonList';

interface Props {
  /** Without an event, the sheet is the answer to the offer to personalise. */
  event?: RecommendedCard;
  onClose: () => void;
}

/** Why an event is recommended, and the settings that decide it. */
export function WhySheet({ event, onClose }: Props) {
  const { t } = useTranslation();

  return (
    <Sheet title={t(event ? 'discover.why.title' : 'discover.why.settings')} onClose={onClose}>
      {event && (
        <>
          <ReasonList event={event} />
          <SectionHeading title={t('discover.why.settings')} />
        </>
      )}
      <RowGroup>
        <PersonaliseSwitch icon={Sparkles} />
        <InterestsRow onLeave={onClose} />
        <LocationSettings personalises={!event} />
      </RowGroup>
      <Text variant="small" color="softInk">
        {t('discover.why.order')}
      </Text>
    </Sheet>
  );
}
