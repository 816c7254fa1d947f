import type { Person } from '@debei/core/schemas/user';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { PersonDetails } from './PersonDetails';

interface Props {
  /** Null while the sheet is closed. */
  person: Person | null;
  onClose: () => void;
  /** What the screen behind can do about them, such as removing a guest. */
  children?: ReactNode;
}

export function PersonSheet({ person, onClose, children }: Props) {
  if (!person) return null;
  return (
    <Sheet title={person.displayName} onClose={onClose}>
      <PersonDetails person={person} onLeave={onClose}>
        {children}
      </PersonDetails>
    </Sheet>
  );
}
