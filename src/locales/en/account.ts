export const account = {
  title: 'Account',
  password: {
    label: 'Password',
    placeholder: 'Your password',
    newPlaceholder: 'At least %{minLength} characters',
    show: 'Show password',
    hide: 'Hide password',
  },
  issues: {
    emailMissing: 'Enter your email address.',
    emailInvalid: 'Enter an email address like name@example.com.',
    passwordMissing: 'Enter your password.',
    passwordTooShort: 'Use at least %{minLength} characters.',
  },
  failures: {
    invalidCredentials: 'That email and password do not match. Check them and try again.',
    wrongPassword: 'That password is not correct. Check it and try again.',
    invalidEmail: 'That email address was not accepted. Check it for typos.',
    emailInUse: 'That email already has an account. Sign in instead, or reset your password.',
    weakPassword:
      'That password is too easy to guess. Try a longer one with capitals, numbers and symbols.',
    tooManyRequests: 'There were too many tries. Wait a few minutes and try again.',
    accountDisabled: 'This account has been turned off. Contact the maker of your device for help.',
    unauthenticated: 'Your sign-in could not be checked. Please try again.',
    recentSignInRequired: 'Your password needs to be checked once more. Please try again.',
    network: 'We could not reach the server. Check your internet connection and try again.',
    timeout: 'The server is taking too long. Check your internet connection and try again.',
    unknown: 'Something went wrong. Check your internet connection and try again.',
  },
  disclaimer: {
    title: 'Disclaimer',
    subtitle: 'Using Stillmere safely',
    acceptTitle: 'Before you begin',
    accept: 'I understand and accept',
    sections: {
      prescription: {
        title: 'By prescription only',
        message:
          'Stillmere works with a medical device that needs a prescription in the United States. Use it only if it was prescribed for you.',
      },
      advice: {
        title: 'Not medical advice',
        message:
          'Trends and insights describe your own records. They do not diagnose anything. Talk to your physician before making medical decisions.',
      },
      instructions: {
        title: 'Follow your device’s guide',
        message:
          'Read the safety instructions that came with your device. If therapy hurts or your skin reacts, stop and ask your physician.',
      },
      emergency: {
        title: 'Not for emergencies',
        message: 'No one monitors what you record here. In an emergency, call 911.',
      },
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Therapy stops, and your data is backed up and then removed from this phone. It all comes back when you sign in again.',
    confirm: 'Back up and sign out',
    confirmAnyway: 'Sign out anyway',
    backupIncomplete: {
      title: { one: '1 change is not backed up', other: '%{count} changes are not backed up' },
      message:
        'If you sign out now, your data stays on this phone, and backup finishes the next time you sign in here.',
    },
    drafts: {
      title: { one: '1 check-in is not saved', other: '%{count} check-ins are not saved' },
      message:
        'Unsaved answers and notes are not backed up. To keep them, save them in Check-in before you sign out.',
    },
    signInDropped: {
      title: 'Your sign-in has expired',
      message:
        'Your data comes back only if you can sign in again. If you are not sure that you can, export your data first.',
    },
    deletionPending:
      'If you sign out, Stillmere stops trying to delete your account, and it may still exist.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This erases your check-ins, therapy and sleep history from the backup and from this phone, stops therapy and unpairs your device. It cannot be undone.',
    confirm: 'Delete everything',
    confirmAnyway: 'Delete anyway',
    hide: 'Hide',
    finish: 'Finish deleting',
    keep: 'Keep my account',
    running: {
      title: 'Deleting your account',
      message: 'With a long history this can take a few minutes.',
    },
    unconfirmed: {
      title: 'Deletion has not finished',
      message:
        'The server did not confirm it, so your data is still on this phone. Stillmere will keep trying, or you can try again now.',
    },
    notStarted: {
      title: 'Your account was not deleted',
      message: 'Your request did not reach the server in time, and nothing was erased.',
    },
  },
  signInDropped: {
    title: 'Sign in to resume backup',
    message:
      'Your sign-in has expired. Therapy keeps working, and your data is safe on this phone.',
    action: 'Sign in again',
    prompt: 'Enter the password for %{email}.',
    renewed: 'You are signed in. Backup has resumed.',
  },
  recovery: {
    title: 'Stillmere ran into a problem',
    message: 'Your saved data is safe. Restart the app to carry on.',
    deviceTitle: 'Your device keeps running',
    deviceMessage:
      'A session in progress carries on without the app. To stop it now, use the button on your device.',
    restart: 'Restart Stillmere',
  },
};
