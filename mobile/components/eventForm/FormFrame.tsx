import type { ReactNode } from 'react';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius, size } from '@/theme/tokens';

export function FormSkeleton() {
  return (
    <>
      <Skeleton height={160} radius={radius.card} />
      <Skeleton height={size.control} radius={radius.control} />
      <Skeleton height={size.control} radius={radius.control} />
      <Skeleton height={168} radius={radius.row} />
    </>
  );
}

/** Stands in the form's place until that can start. */
export function FormFrame({ children = <FormSkeleton /> }: { children?: ReactNode }) {
  return <Screen header={<BackHeader close />}>{children}</Screen>;
}
