import type { ReportTarget } from '@debei/core/schemas/moderation';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { ReportSheet } from './ReportSheet';

interface Props {
  target: ReportTarget;
  onClosed?: () => void;
}

/** The way to report something, with its sheet. */
export function ReportAction({ target, onClosed }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t(`safety.report.${target.kind}`);
  const open = (): void => setOpen(true);

  function close(): void {
    setOpen(false);
    onClosed?.();
  }

  return (
    <>
      <ListRow danger icon={Flag} title={label} chevron={false} onPress={open} />
      {isOpen && <ReportSheet target={target} onClose={close} />}
    </>
  );
}
