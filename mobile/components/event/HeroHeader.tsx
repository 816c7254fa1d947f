import type { ComponentProps } from 'react';
import { BackHeader } from '@/components/ui/BackHeader';
import { Text } from '@/components/ui/Text';

interface Props extends Pick<ComponentProps<typeof BackHeader>, 'actions' | 'fallback'> {
  title: string;
  collapsed: boolean;
}

/** Repeats the first card's title once that has scrolled under it. */
export function HeroHeader({ title, collapsed, ...header }: Props) {
  return (
    <BackHeader {...header}>
      {collapsed && (
        <Text aria-hidden variant="heading" numberOfLines={1}>
          {title}
        </Text>
      )}
    </BackHeader>
  );
}
