import type { ReportTarget } from '@debei/core/schemas/moderation';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ReportSheet } from './ReportSheet';

interface Props {
  target: ReportTarget;
  /** A line of text for the foot of a screen, in place of a row for a `RowGroup`. */
  quiet?: boolean;
  onClosed?: () => void;
}

/** The way to report something, with its sheet. */
export function ReportAction({ target, quiet, onClosed }: Props) {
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
      {quiet ? (
        <Button variant="quiet" compact icon={Flag} label={label} onPress={open} />
      ) : (
        <ListRow danger icon={Flag} title={label} chevron={false} onPress={open} />
      )}
      {isOpen && <ReportSheet target={target} onClose={close} />}
    </>
  );
}
