import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

const AUDIENCES = ['private', 'friends', 'public-request'] as const;
type Audience = (typeof AUDIENCES)[number];

export const audienceIcons = { private: Lock, friends: Users, 'public-request': Globe };

interface Props {
  selected: Audience;
  onSelect: (audience: Audience) => void;
  onClose: () => void;
}

export function VisibilitySheet({ selected, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('eventForm.visibility.label')} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t('eventForm.visibility.label')}>
        {AUDIENCES.map((audience) => (
          <ChoiceRow
            key={audience}
            icon={audienceIcons[audience]}
            title={t(`eventForm.visibility.${audience}.name`)}
            subtitle={t(`eventForm.visibility.${audience}.text`)}
            selected={audience === selected}
            onPress={() => onSelect(audience)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
