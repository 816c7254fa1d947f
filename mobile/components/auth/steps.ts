/** Where someone is in signing in, with what they have typed so far. It lives in memory only. */
export interface Progress {
  form: 'welcome' | 'logIn' | 'signUp' | 'reset';
  email: string;
  /** A new password waits here, to be sent along with the code. */
  password?: string;
  mailed?: boolean;
}

export interface StepProps {
  progress: Progress;
  inviteToken?: string;
  goTo: (progress: Progress) => void;
}
