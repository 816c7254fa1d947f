import { useCallback, useEffect, useState } from 'react';
import { checkConnection, selectOnline } from '@/store/connection';
import { useAppStore } from '@/store/hooks';
import { useOnline } from './useOnline';

export type ScriptLoader<Code = unknown> = () => Promise<Code>;

type Script<Code> = { status: 'ready'; code: Code } | { status: 'loading' | 'offline' | 'failed' };

const loaded = new WeakMap<ScriptLoader, Script<unknown>>();

export async function loadScript<Code>(load: ScriptLoader<Code>): Promise<Script<Code>> {
  const script = { status: 'ready', code: await load() } as const;
  loaded.set(load, script);
  return script;
}

/**
 * Code that the browser fetches on first use. React's `lazy` would remember a failure until the
 * page is reloaded; this tries again when the connection is back.
 */
export function useScript<Code>(load: ScriptLoader<Code>): [Script<Code>, () => Promise<void>] {
  const { dispatch, getState } = useAppStore();
  const online = useOnline();
  const [script, setScript] = useState((loaded.get(load) ?? { status: 'loading' }) as Script<Code>);

  const attempt = useCallback(
    () =>
      loadScript(load).then(setScript, async () => {
        if (selectOnline(getState())) await dispatch(checkConnection());
        setScript({ status: selectOnline(getState()) ? 'failed' : 'offline' });
      }),
    [dispatch, getState, load],
  );

  const isReady = script.status === 'ready';
  useEffect(() => {
    if (!isReady) void attempt();
  }, [attempt, isReady, online]);

  return [script, attempt];
}
