export const settings = {
  subtitle: 'Your device, data and account',
  device: {
    label: 'Your device',
    connected: 'Connected',
    notConnected: 'Not connected',
    serial: 'Serial number',
    firmware: 'Firmware',
    pairedOn: 'Paired on',
    therapySettings: 'Therapy settings',
    therapySummary: '%{pattern} pattern, %{minutes} minutes',
    recalibrate: 'Recalibrate',
    lastCalibration: 'Last done %{date}',
  },
  unpair: {
    action: 'Unpair device',
    title: 'Unpair your device?',
    message:
      'Therapy stops, and Stillmere asks you to pair a device again. Your history and calibration are kept.',
    confirm: 'Unpair',
    confirmAnyway: 'Unpair anyway',
  },
  data: {
    label: 'Your data',
    report: 'Report for your physician',
    reportSubtitle: 'A PDF to share or print',
  },
  theme: { label: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  signedInAs: 'Signed in as',
  version: 'Stillmere %{version}',
};
