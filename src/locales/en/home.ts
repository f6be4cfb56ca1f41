export const home = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
    night: 'Good evening',
  },
  therapySettings: 'Therapy settings',
  connection: {
    connected: 'Connected',
    connecting: 'Connecting…',
    outOfRange: 'Out of range',
    off: 'Bluetooth is off',
    unauthorized: 'Bluetooth not allowed',
    unsupported: 'No Bluetooth',
  },
  start: 'Start',
  startNow: 'Start now',
  ring: {
    running: 'Therapy on',
    runningEstimate: 'Estimate',
    waiting: 'Next session in',
    waitingEstimate: 'Next, estimated',
    nightPause: 'Night pause',
    endsAt: 'Ends %{time}',
    startsAt: 'Starts %{time}',
  },
  states: {
    connecting: { title: 'Connecting', caption: 'Keep your device close to your phone' },
    ready: { title: 'Ready' },
    starting: { title: 'Starting', caption: 'Waiting for your device to confirm' },
    stopping: { title: 'Stopping', caption: 'Waiting for your device to confirm' },
    deviceOff: { title: 'Device off', caption: 'Switch it on with its own button' },
    outOfRange: { title: 'No signal', caption: 'Bring your device closer to reconnect' },
    bluetoothUnavailable: { title: 'No signal', caption: 'Your phone cannot reach the device' },
    nightPause: { title: 'Night pause' },
    user_stop: { title: 'Stopped', caption: 'No session starts until you tap Start' },
    low_battery: { title: 'Battery low', caption: 'Therapy is stopped until you charge' },
    electrode_off: { title: 'No contact', caption: 'Press the electrode onto your skin' },
    startUnconfirmed: { title: 'Start not confirmed', caption: 'Therapy may be running' },
    stopUnconfirmed: { title: 'Stop not confirmed', caption: 'Switch the device off by hand' },
  },
  program: '%{pattern} pattern · %{minutes} minutes',
  nightUntil: '%{mode} until %{time}',
  estimateCaption: 'Not connected, so this is an estimate',
  startBlock: {
    notConnected: {
      title: 'Device not connected',
      message:
        'Check that Bluetooth is on and your device is switched on and close by. It connects by itself.',
    },
    deviceOff: {
      title: 'Your device is off',
      message: 'Switch it on with its own button, then tap Start.',
    },
    notCalibrated: {
      title: 'Calibrate first',
      message: 'Calibration finds the level that suits you. You can start it from Settings.',
    },
    alreadyRunning: {
      title: 'Therapy is already on',
      message: 'Only one session can run at a time.',
    },
    lowBattery: {
      title: 'Charge your device',
      message:
        'The battery is below 10%, which is too low to start. Charge your device, then tap Start.',
    },
    electrodeOff: {
      title: 'Check the electrode',
      message: 'It is not touching your skin. Press it on firmly, then tap Start.',
    },
    night: {
      title: 'Paused for the night',
      message: 'Your sleep mode is No therapy at night. Therapy is available again at %{time}.',
    },
    changeSleepMode: 'Change sleep mode',
    dismiss: 'OK',
  },
  connectionNotice: {
    outOfRange: {
      title: 'Your device is out of range',
      message:
        'It carries on with its sessions, and reconnects by itself when it is on and close by.',
    },
    off: {
      title: 'Turn on Bluetooth',
      message:
        'Your device carries on by itself, but you cannot control it from here until Bluetooth is on.',
    },
    unauthorized: {
      title: 'Allow Bluetooth',
      message: 'Stillmere needs your permission to reach your device.',
    },
    unsupported: {
      title: 'Bluetooth is not available',
      message: 'This phone cannot connect to your device. Your history is still here.',
    },
    allow: 'Allow',
  },
  commandFailure: {
    start: { title: 'Therapy did not start', message: 'Check your device, then tap Start again.' },
    stop: {
      title: 'Therapy did not stop',
      message: 'Tap Stop again, or switch the device off with its own button.',
    },
    startUnconfirmed: {
      title: 'Your device did not answer',
      message: 'Therapy may have started. This screen updates as soon as your device reports back.',
    },
  },
  intensity: {
    label: 'Intensity',
    level: 'Level %{level}',
    fromCalibration: 'from your calibration',
    ofRange: 'of ±10',
    sending: 'Sending…',
    notConnected: 'Connect your device to change the intensity.',
    unexpectedLevel:
      'Your device is at a different level than this phone set. Tap Stop, then Start, to use the slider again.',
    rejected: 'Your device did not accept that change. Try again.',
    unconfirmed:
      'Your device did not confirm that change. Check how it feels before you try again.',
    confirmTitle: 'Raise to %{offset}?',
    confirmMessage:
      'That is %{stepCount} steps stronger at once. Therapy should feel strong but comfortable, never painful.',
    confirm: 'Raise intensity',
  },
  battery: {
    title: 'Battery',
    chipLabel: 'Battery %{percent}',
    hoursLeft: 'About %{duration} of therapy left',
    readingAge: 'Last read %{age} ago. Connect your device for a new reading.',
    chargeSoon: 'Battery is at %{percent}. Charge your device soon.',
    chargeNow: 'Battery is at %{percent}. Charge your device before the next session.',
    explanation: 'A session needs at least 10% to start.',
  },
  electrode: {
    title: 'Electrode',
    chipLabel: 'Electrode, %{days} left',
    underOneDay: 'Less than 1 day',
    underOneDayShort: '< 1 day',
    sessionsLeft: {
      zero: 'Not enough left for a session of %{minutes} minutes',
      one: 'About 1 session of %{minutes} minutes left',
      other: 'About %{count} sessions of %{minutes} minutes left',
    },
    installed: 'In use since',
    used: 'Used',
    usedOfTotal: '%{used} of %{total}',
    replaceSoon: 'Your electrode is nearly worn out. Have a new one ready.',
    replaceNow: 'Your electrode is worn out. Replace it when you can.',
    explanation: 'An electrode lasts 14 days or 20 hours of therapy, whichever comes first.',
    replaced: 'Replaced electrode',
    resetTitle: 'Counter reset',
    resetMessage: 'A new electrode can feel different. Calibrating again takes about a minute.',
    resetToast: 'Electrode counter reset',
    recalibrate: 'Recalibrate',
  },
  pendingSettings: {
    title: 'Not on device yet',
    subtitle: 'Your new therapy settings are waiting',
  },
  download: {
    label: 'Reading your device’s history',
    progress: '%{downloadedCount} of %{totalCount} records',
  },
  today: {
    soFar: 'so far',
    empty: 'No treatment recorded yet today',
    stripLabel: 'Today: %{sessions}, %{duration}',
  },
};
