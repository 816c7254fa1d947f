import { errandIn, signInPath } from '@debei/core/links/addresses';
import { useLocalSearchParams } from 'expo-router';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { combineErrands } from '@/store/signIn';
import { CodeStep } from './CodeStep';
import { PasswordStep } from './PasswordStep';
import { useProgress } from './useProgress';
import { WelcomeStep } from './WelcomeStep';

/** One route for all steps, so that no address or password ends up in a URL or the history. */
export function SignInScreen() {
  const [{ form, mailedAt, errand }, advance] = useProgress();
  // A new password waits here to be sent along with the code.
  const [password, setPassword] = useState('');

  const given = errandIn(useLocalSearchParams());
  const address = signInPath(given);
  const takeErrand = useEffectEvent(() => advance({ errand: combineErrands(errand, given) }));
  useLayoutEffect(() => takeErrand(), [address]);

  if (mailedAt) return <CodeStep password={password} />;
  if (form === 'welcome') return <WelcomeStep />;
  return <PasswordStep key={form} form={form} chosen={password} onChoose={setPassword} />;
}
