import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { LazySheet, type Sheets } from './LazySheet';

interface Props {
  label: string;
  icon: LucideIcon;
  /** What is chosen, in words. It takes the label's place and fills the chip. */
  value: string | null;
  children: (sheets: Sheets, close: () => void) => ReactNode;
}

/** A filter chip that opens a sheet. */
export function SheetChip({ label, icon, value, children }: Props) {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Chip
        icon={icon}
        label={value ?? label}
        aria-label={value ? `${label}: ${value}` : label}
        selected={value !== null}
        onPress={() => setOpen(true)}
      />
      {open && <LazySheet onClose={close}>{(sheets) => children(sheets, close)}</LazySheet>}
    </>
  );
}
