export const pairing = {
  title: 'Pairing',
  subtitle: 'Connect your device',
  account: 'Account',
  scan: 'Scan for devices',
  scanAgain: 'Scan again',
  scanning: 'Scanning…',
  intro: {
    title: 'Let’s find your device',
    message:
      'Stillmere uses Bluetooth to find and control it. When your phone asks for permission, choose Allow.',
  },
  preparation: {
    label: 'Get ready',
    switchOn: 'Switch your device on.',
    holdClose: 'Hold it next to your phone.',
  },
  androidPermissionNote:
    'Your phone calls this permission Nearby devices, or Location on Android 11 and older.',
  searching: { title: 'Looking for your device', message: 'Keep it switched on and close by.' },
  list: {
    label: 'Tap your device',
    hint: 'Not sure which is yours? The closest device usually has the strongest signal.',
    unnamed: 'Unnamed device',
    connecting: 'Connecting…',
  },
  signal: {
    strong: 'Strong signal',
    medium: 'Medium signal',
    weak: 'Weak signal',
    unknown: 'Signal unknown',
  },
  connectFailed: 'That device did not connect. Bring it closer, then tap it again.',
  problems: {
    unauthorized: {
      title: 'Bluetooth is not allowed',
      message:
        'Stillmere cannot find or control your device without it. Allow it in your phone’s settings, then come back here.',
    },
    off: {
      title: 'Bluetooth is off',
      message: 'Turn it on in your phone’s settings. The scan then starts by itself.',
    },
    unsupported: {
      title: 'This phone cannot connect',
      message:
        'Your device needs Bluetooth Low Energy, which this phone does not have. Sign in on another phone to pair it.',
    },
    locationOff: {
      title: 'Location is off',
      message:
        'This phone only finds Bluetooth devices while Location is on. Swipe down from the top of the screen, turn on Location, then scan again.',
    },
    scanFailed: {
      title: 'The scan did not start',
      message: 'Wait half a minute, then scan again. If that fails, turn Bluetooth off and on.',
    },
    noDevices: {
      title: 'No device found',
      message:
        'Check that it is charged, switched on and close by, and that no other phone is connected to it.',
    },
  },
};
