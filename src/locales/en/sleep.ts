export const sleep = {
  title: 'Sleep',
  nightOf: 'Night of %{date}',
  pager: {
    choose: 'Choose a night',
    previous: 'Previous night, %{date}',
    next: 'Next night, %{date}',
  },
  efficiency: 'efficiency',
  fellAsleepIn: 'Fell asleep in',
  usually: 'Usually %{value}',
  usualSummary: 'Usually %{duration}, %{efficiency}',
  comparedWithUsual: {
    more: '%{duration} more than usual',
    less: '%{duration} less than usual',
    same: 'The same as usual',
  },
  therapy: {
    title: 'Therapy that night',
    summary: '%{sessions} · %{duration}',
    none: 'No sessions overnight',
  },
  explanationsTitle: 'What these mean',
  explanations: {
    totalSleepMin: 'All the time you spent asleep.',
    efficiencyPct: 'The share of time in bed spent asleep.',
    latencyMin: 'From lying down to falling asleep.',
    wasoMin: 'Time awake after first falling asleep.',
    awakenings: 'How many times you woke up.',
    legMovements: 'How often your leg moved in sleep.',
    positionChanges: 'How many times you turned over.',
    outOfBedMin: 'Time spent up during the night.',
  },
  usualExplanation:
    '“Usually” is your middle value over the %{nightCount} nights before this one. All figures are your device’s estimates.',
  usualUnavailable:
    'Your usual values appear once %{minNightCount} of the %{nightCount} nights before have been recorded. All figures are your device’s estimates.',
  empty: {
    title: 'No sleep recorded',
    message:
      'Wear your device to bed to record a night. It appears here the next time the device connects.',
  },
  lastNight: {
    title: 'Last night',
    asleep: 'asleep',
    details: 'See the whole night',
    empty: 'No sleep recorded yet',
  },
};
