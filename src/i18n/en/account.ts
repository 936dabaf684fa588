export default {
  signIn: 'Sign in',
  signInHint: 'To report fuel points and errors',
  signInAgain: 'Sign in again',
  signedIn: 'Signed in',
  sessionExpired: 'Your session has ended. Sign in again to send your reports.',
  email: {
    heading: 'Sign in with your email',
    intro:
      'We will send you a one-time code. There is no password, and other pilots never see your address.',
    label: 'Email',
    placeholder: 'name@example.com',
    submit: 'Send code',
    invalid: 'Enter an address like name@example.com.',
  },
  code: {
    heading: 'Check your inbox',
    intro: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
    label: 'Code',
    invalid: 'Enter all 6 digits.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way',
    changeEmail: 'Use another address',
  },
  errors: {
    INVALID_CODE:
      'That code is wrong or has expired. Check it, or send a new one.',
    RATE_LIMITED: 'Too many attempts. Try again in {{minutes}} min.',
    MAIL_UNAVAILABLE:
      'We could not send the email. Check the address, or try again in a minute.',
    UNREACHABLE:
      'Trawers cannot reach its server. Check your connection and try again.',
    FAILED: 'That did not work. Try again in a moment.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your routes and aircraft stay on this phone. Queued reports wait until you sign in again.',
    confirm: 'Yes, sign out',
    done: 'Signed out',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your email address, error reports and unapproved fuel points are deleted for good. Approved fuel points stay, without your name. Routes and aircraft stay on this phone.',
    confirm: 'Delete for good',
    done: 'Account deleted',
  },
};
