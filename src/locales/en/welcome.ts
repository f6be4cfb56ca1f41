export const welcome = {
  tagline: 'Your therapy, day and night',
  modeLabel: 'Sign in or create an account',
  submit: { signIn: 'Sign in', signUp: 'Create account', resetPassword: 'Send reset link' },
  email: { label: 'Email', placeholder: 'Your email address' },
  forgotPassword: 'Forgot your password?',
  passwordReset: {
    title: 'Reset your password',
    message: 'Enter your email and we will send you a link to choose a new password.',
    sent: 'If %{email} has an account, a reset link is on its way. Check your spam folder too.',
    back: 'Back to sign in',
  },
  prescriptionNotice:
    'For use with a prescription-only device. Talk to your physician before making medical decisions.',
  readDisclaimer: 'Read the disclaimer',
  accountDeleted: 'Your account and all of its data have been deleted.',
};
