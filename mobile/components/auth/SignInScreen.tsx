import { errandIn, signInPath } from '@debei/core/links/addresses';
import { useLocalSearchParams } from 'expo-router';
import { useEffectEvent, useLayoutEffect } from 'react';
import { combineErrands, UNMAILED } from '@/store/signIn';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { NewPasswordStep } from './NewPasswordStep';
import { PasswordStep } from './PasswordStep';
import { SurpriseStep } from './SurpriseStep';
import { needsName, useProgress } from './useProgress';
import { WelcomeStep } from './WelcomeStep';

/** One route for all steps, so that no address or password ends up in a URL or the history. */
export function SignInScreen() {
  const [{ form, mailedAt, hasAccount, errand }, advance] = useProgress();

  const given = errandIn(useLocalSearchParams());
  const address = signInPath(given);
  const takeErrand = useEffectEvent(() => {
    const combined = { errand: combineErrands(errand, given) };
    // A mail that is on its way was asked for without a name. Its code stays good.
    const lacksName = needsName(combined) && !needsName({ errand });
    advance({ ...combined, ...(lacksName && UNMAILED) });
  });
  useLayoutEffect(() => takeErrand(), [address]);

  if (mailedAt && hasAccount !== null)
    return hasAccount === (form === 'reset') ? <NewPasswordStep /> : <SurpriseStep />;
  if (mailedAt) return <CodeStep />;
  // A field that joins a form late would come last in the search for the first error.
  if (form === 'welcome') return <WelcomeStep key={String(needsName({ errand }))} />;
  return form === 'logIn' ? <PasswordStep /> : <AddressStep purpose={form} />;
}
