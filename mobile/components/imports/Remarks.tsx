import type { ImportReason } from '@debei/core/import-reasons';
import Info from 'lucide-react-native/icons/info';
import { Banner } from '@/components/ui/Banner';
import { useReasonText } from './useReasonText';

/** What an import has to say about its file as a whole. */
export function Remarks({ remarks }: { remarks: readonly ImportReason[] }) {
  const reasonText = useReasonText();
  return remarks.map((remark) => (
    <Banner key={remark.code} icon={Info} message={reasonText(remark)} />
  ));
}
