import { signInPath } from '@debei/core/links/addresses';
import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { Button } from '@/components/ui/Button';
import { useOptionalMe } from '@/hooks/useMe';

/** A visitor signs in first, and comes back to the open sheet. */
export function ReportEvent({ id }: { id: string }) {
  const { t } = useTranslation();
  const me = useOptionalMe();
  const { report } = useLocalSearchParams<{ report?: string }>();
  const [isOpen, setOpen] = useState(Boolean(me && report));
  const open = (): void =>
    me ? setOpen(true) : router.push(signInPath({ next: `/events/${id}?report=1` }));

  function close(): void {
    setOpen(false);
    if (report) router.setParams({ report: undefined });
  }

  return (
    <>
      <Button variant="quiet" compact icon={Flag} label={t('safety.report.event')} onPress={open} />
      {isOpen && <ReportSheet target={{ kind: 'event', id }} onClose={close} />}
    </>
  );
}
