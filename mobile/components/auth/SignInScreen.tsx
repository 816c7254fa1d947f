import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { PasswordStep } from './PasswordStep';
import type { Progress } from './steps';
import { WelcomeStep } from './WelcomeStep';

/** One route for all steps, so that no address or password ends up in a URL or the history. */
export function SignInScreen() {
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  const [progress, goTo] = useState<Progress>({ form: 'welcome', email: '' });
  const step = { progress, goTo, inviteToken: invite };
  if (progress.mailed) return <CodeStep {...step} />;
  if (progress.form === 'welcome') return <WelcomeStep {...step} />;
  return <PasswordStep key={progress.form} form={progress.form} {...step} />;
}
