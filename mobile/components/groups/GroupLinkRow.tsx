import type { Group, GroupLink } from '@debei/core/schemas/group';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupLinkMutation } from '@/api/groups';
import { LinkSheet } from '@/components/invite/LinkSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import { useWrite } from '@/hooks/useWrite';

export function GroupLinkRow({ group: { id, name } }: { group: Group }) {
  const { t } = useTranslation();
  const write = useWrite();
  const { sharing } = useServices();
  const [getLink] = useGroupLinkMutation();
  const [unshared, setUnshared] = useState<string>();

  const share = ({ url }: GroupLink): Promise<void> =>
    sharing.shareLink({ url, message: t('company.team.message', { name }) }).then(
      (outcome) => {
        if (outcome === 'copied') showToast({ message: t('invite.copied'), tone: 'positive' });
      },
      () => setUnshared(url),
    );

  return (
    <>
      <ListRow
        leading={<IconTile icon={Share2} size={40} />}
        title={t('company.team.share')}
        subtitle={t('company.team.shareHint')}
        chevron={false}
        onPress={() => void write(() => getLink(id), { onSuccess: share })}
      />
      {unshared ? <LinkSheet url={unshared} onClose={() => setUnshared(undefined)} /> : null}
    </>
  );
}
