export const auth = {
  claim: 'What’s on in Saarland.\nAnd who’s coming.',
  pitch: 'Concerts, festivals and your own plans in one calendar.',
  invited: 'Confirm your e-mail, and you’re in.',
  switchLanguage: 'English, switch to German',
  email: 'E-mail address',
  emailExample: 'name@example.org',
  password: 'Password',
  newPassword: 'New password',
  sendLink: 'Send sign-in link',
  withPassword: 'Sign in with password',
  signIn: 'Sign in',
  sendCode: 'Send code',
  forgot: 'Forgot your password?',
  logIn: {
    title: 'Welcome back',
    text: 'Sign in with your e-mail address and password.',
  },
  signUp: {
    title: 'Create account',
    text: 'Choose a password. We’ll send you a code to confirm your address.',
  },
  reset: {
    title: 'Reset password',
    text: 'Choose a new one and confirm it with the code we send you. This signs you out everywhere else.',
  },
  code: {
    title: 'Check your inbox',
    sent: {
      signIn: 'Tap the link or enter the code that we’ve sent to',
      password: 'To confirm your password, enter the code that we’ve sent to',
    },
    label: 'Code from the e-mail',
    hint: 'It works for {{minutes}} minutes. No e-mail? Look in your spam folder.',
    incomplete: 'The code has {{length}} letters and digits.',
    wrong: 'This code is wrong or no longer valid. Use the newest one, or send another.',
    resend: 'Send another e-mail',
    resent: 'Sent. Only the newest code works.',
  },
  link: {
    ready: {
      title: 'Nearly there',
      text: 'One more tap signs you in on this device.',
    },
    spent: {
      title: 'This link no longer works',
      text: 'A sign-in link works once, for {{minutes}} minutes.',
    },
    signedInAs: 'You’re already signed in as {{email}}.',
    use: 'Sign in with this link',
    stay: 'Stay signed in',
    askAgain: 'Get a new link',
  },
  legal: {
    terms: 'Terms of use',
    privacy: 'Privacy',
    imprint: 'Legal notice',
  },
};
