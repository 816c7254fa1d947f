import type { RecommendedCard } from '@debei/core/schemas/discover';
import { useCallback, useState, type ReactNode } from 'react';
import { LazySheet } from '@/components/browse/LazySheet';

interface Why {
  explain: (event: RecommendedCard) => void;
  personalise: () => void;
  /** Render it outside the list: a change made in the sheet can take its card away. */
  sheet: ReactNode;
}

export function useWhySheet(): Why {
  const [subject, setSubject] = useState<{ event?: RecommendedCard }>();
  const close = (): void => setSubject(undefined);
  return {
    explain: useCallback((event) => setSubject({ event }), []),
    personalise: () => setSubject({}),
    sheet: subject && (
      <LazySheet onClose={close}>
        {({ WhySheet }) => <WhySheet {...subject} onClose={close} />}
      </LazySheet>
    ),
  };
}
