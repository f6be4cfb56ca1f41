export const calibration = {
  title: 'Calibration',
  subtitle: 'Find your own level',
  begin: 'Begin calibration',
  connecting: 'Connecting…',
  confirmSensation: 'I feel it',
  showGuidance: 'Review the steps',
  saved: 'Calibration saved. You are ready to start.',
  guidance: {
    title: 'Put your device on',
    message: 'Gentle test pulses will rise slowly. You tap as soon as you first feel them.',
    stepsLabel: 'Get ready',
    place: 'Put the electrode on clean, unbroken skin, as instructed.',
    fasten: 'Fasten the device snugly.',
    sit: 'Keep this screen open.',
    safety: 'First read the safety instructions that came with your device.',
    recalibration:
      'Calibrating stops any running or scheduled session. A new level sets your intensity back to 0.',
  },
  blocks: {
    notConnected: {
      title: 'Your device is not connected',
      message: 'It reconnects by itself when it is on and close to your phone.',
    },
    deviceOff: { title: 'Your device is off', message: 'Switch it on with its own button.' },
    lowBattery: {
      title: 'Charge your device',
      message: 'The battery is below 10%, which is too low to calibrate.',
    },
    electrodeOff: {
      title: 'No skin contact yet',
      message: 'You can begin as soon as the electrode is firmly on your skin.',
    },
  },
  pulses: {
    label: 'Test pulses',
    level: 'Level %{level}',
    starting: 'Starting',
    stopping: 'Stopping',
    prompt: 'Tap “I feel it” at the first faint tingle. It should never hurt.',
    waiting: 'Waiting for your device to confirm.',
    saving: 'Saving this level to your device.',
    lowest: 'Gentlest',
    highest: 'Strongest',
  },
  aborted: {
    userStop: { title: 'Calibration stopped', message: 'Try again whenever you are ready.' },
    background: {
      title: 'Calibration was interrupted',
      message: 'For your safety, pulses only rise while this screen is open.',
    },
    linkLost: {
      title: 'The connection was lost',
      message: 'Try again when your device is connected.',
    },
    rejected: {
      title: 'Your device could not continue',
      message: 'Check that it is charged and that the electrode is firmly on your skin.',
    },
    noSensation: {
      title: 'That was the highest level',
      message:
        'Press the electrode on firmly or use a fresh one. If you still feel nothing, talk to your physician.',
    },
    notSaved: {
      title: 'Your level was not saved',
      message: 'Keep your device close to your phone and try again.',
    },
  },
  earlierLevelKept: 'Your earlier calibration, level %{level}, is still in use.',
};
