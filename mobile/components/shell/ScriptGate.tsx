import type { ReactNode } from 'react';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { useScript, type ScriptLoader } from '@/hooks/useScript';
import { CrashedScreen } from './Crashed';
import { NoConnection } from './NoConnection';

interface Props<Code> {
  load: ScriptLoader<Code>;
  whileLoading?: ReactNode;
  children: (code: Code) => ReactNode;
}

/** Shows a screen once its code is there, and until then why it is not. */
export function ScriptGate<Code>({ load, whileLoading, children }: Props<Code>) {
  const [script, retry] = useScript(load);
  if (script.status === 'ready') return children(script.code);
  if (script.status === 'loading') return whileLoading;
  if (script.status === 'failed') return <CrashedScreen retry={retry} />;
  return (
    <Screen header={<BackHeader />}>
      <NoConnection />
    </Screen>
  );
}
