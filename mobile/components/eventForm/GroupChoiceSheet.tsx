import type { Group } from '@debei/core/schemas/group';
import Minus from 'lucide-react-native/icons/minus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  groups: Group[];
  selectedId: string | null;
  onSelect: (groupId: string | null) => void;
  onClose: () => void;
}

export function GroupChoiceSheet({ groups, selectedId, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Sheet title={t('groups.one')} onClose={onClose}>
      <Text color="softInk">{t('eventForm.group.effect')}</Text>
      <RowGroup role="radiogroup" aria-label={t('groups.one')}>
        {groups.map(({ id, name, color, members }) => (
          <ChoiceRow
            key={id}
            leading={<IconTile icon={UsersRound} groupColor={color} />}
            title={name}
            subtitle={format.names(members.map(({ displayName }) => displayName))}
            selected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
        <ChoiceRow
          leading={<IconTile icon={Minus} tone="neutral" />}
          title={t('eventForm.group.none')}
          selected={selectedId === null}
          onPress={() => onSelect(null)}
        />
      </RowGroup>
    </Sheet>
  );
}
