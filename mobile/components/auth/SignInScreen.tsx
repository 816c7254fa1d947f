import { errandIn, signInPath } from '@debei/core/links/addresses';
import { useLocalSearchParams } from 'expo-router';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { combineErrands, UNMAILED } from '@/store/signIn';
import { CodeStep } from './CodeStep';
import { PasswordStep } from './PasswordStep';
import { needsName, useProgress } from './useProgress';
import { WelcomeStep } from './WelcomeStep';

/** One route for all steps, so that no address or password ends up in a URL or the history. */
export function SignInScreen() {
  const [{ form, mailedAt, errand }, advance] = useProgress();
  // A new password waits here to be sent along with the code.
  const [password, setPassword] = useState('');

  const given = errandIn(useLocalSearchParams());
  const address = signInPath(given);
  const takeErrand = useEffectEvent(() => {
    const combined = { errand: combineErrands(errand, given) };
    // A mail that is on its way was asked for without a name. Its code stays good.
    const lacksName = needsName(combined) && !needsName({ errand });
    advance({ ...combined, ...(lacksName && UNMAILED) });
  });
  useLayoutEffect(() => takeErrand(), [address]);

  if (mailedAt) return <CodeStep password={password} />;
  if (form === 'welcome') return <WelcomeStep />;
  return <PasswordStep key={form} form={form} chosen={password} onChoose={setPassword} />;
}
