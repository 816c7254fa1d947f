import { router, type Href } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

interface Props {
  title: string;
  view: Href;
  /** False where it can no longer be changed. */
  edit: Href | false;
  duplicate: Href;
  onDelete: () => void;
  onClose: () => void;
  /** Further groups of rows. */
  children?: ReactNode;
}

/** What a curator can do with an event or a place. */
export function ItemSheet({ title, view, edit, duplicate, onDelete, onClose, children }: Props) {
  const { t } = useTranslation();
  const goTo = (href: Href) => (): void => {
    onClose();
    router.push(href);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        <ListRow icon={Eye} title={t('curator.view')} onPress={goTo(view)} />
        {edit && <ListRow icon={Pencil} title={t('common.edit')} onPress={goTo(edit)} />}
        <ListRow icon={CopyPlus} title={t('event.tools.duplicate')} onPress={goTo(duplicate)} />
        <ListRow
          danger
          icon={Trash}
          title={t('common.delete')}
          chevron={false}
          onPress={onDelete}
        />
      </RowGroup>
      {children}
    </Sheet>
  );
}
