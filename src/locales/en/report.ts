export const report = {
  title: 'Physician report',
  subtitle: 'One page to bring to your visit',
  period: 'Period',
  monthCount: { one: '1 month', other: '%{count} months' },
  contents: {
    label: 'What it shows',
    therapy: '%{value} a day on average',
    severity: {
      one: '%{value} · 1 check-in',
      other: '%{value} · %{count} check-ins',
    },
    sleep: { one: '%{value} · 1 night', other: '%{value} a night · %{count} nights' },
    settingsTitle: 'Settings and insights',
    settings: 'Your level, program and triggers',
  },
  notes: {
    title: 'Include my notes',
    count: {
      zero: 'None in this period',
      one: 'Adds 1 note',
      other: 'Adds %{count} notes',
    },
  },
  privacy: 'The report is made on this phone. You choose who gets it.',
  share: 'Share PDF',
  shareFailed:
    'The report could not be made. Check that your phone has free storage and try again.',
  document: {
    period: '%{range} (%{months})',
    previousPeriod: 'Previous period: %{range}',
    missingInsights:
      'Insights need at least %{requiredCount} check-ins. This period has %{entryCount}.',
    insightGroups: {
      therapy: 'Days are split at the median therapy time.',
      pressure: 'Drop: over 6 hPa in 24 hours, that day or the day before.',
    },
    noValue: '–',
    sections: {
      therapy: {
        title: 'Therapy use',
        source: 'Recorded by the device',
        dayCount: 'Days recorded',
      },
      severity: {
        title: 'Severity',
        source: 'Self-rated averages, 0 (no problem) to 10 (worst)',
        dayCount: 'Check-ins',
      },
      sleep: {
        title: 'Sleep',
        source: 'Nightly averages, recorded by the device',
        dayCount: 'Nights recorded',
      },
    },
    therapyPerDay: 'Average time a day',
    therapyUse: {
      treatedDayCount: 'Days with therapy',
      sessionCount: 'Sessions',
      meanLevel: 'Average level (1–100)',
    },
    chart: {
      day: '%{metric}, by day',
      week: '%{metric}, daily average by week',
      month: '%{metric}, daily average by month',
    },
    settings: {
      device: 'Device %{serial}, firmware %{firmware}',
      gap: '%{minutes} minutes apart',
      nightWindow: '%{nightStart} to %{nightEnd}',
      level: 'Level',
      levelValue: '%{level} of %{maxLevel}',
      levelDetail: 'First felt at %{thresholdLevel}, intensity %{offset}',
      weatherOn: 'On',
      weatherOff: 'Off',
    },
    labels: {
      title: 'Therapy and symptom report',
      patient: 'Patient',
      birthDate: 'Date of birth',
      incomplete:
        'Incomplete: this phone was still restoring its history, so these figures may leave out records.',
      settings: 'Current settings',
      settingsPending: 'A newer change is not on the device yet',
      current: 'This period',
      previous: 'Previous',
      previousMean: 'Previous average',
      empty: 'Nothing recorded in this period',
      insights: 'Insights',
      insightsSource: 'Average severity and triggers in this period: patterns, not causes',
      disclaimer:
        'For use with a prescription-only device. This report summarizes the patient’s own entries and the device’s records. It is not a diagnosis or medical advice. Talk to your physician before making medical decisions.',
      notes: 'Notes',
      notesSource: 'In the patient’s own words',
      date: 'Date',
      severity: 'Severity',
      note: 'Note',
      tags: 'Triggers',
    },
  },
  export: {
    title: 'Export my data',
    subtitle: 'Every day, as a spreadsheet file',
    busy: 'Preparing your file…',
    empty: 'There is nothing to export yet. Try again after a session or a check-in.',
    failed:
      'Your data could not be exported. Check that your phone has free storage and try again.',
    columns: { date: 'Date', metric: '%{label} (%{unit})', tags: 'Tags', note: 'Note' },
    units: {
      minutes: 'min',
      score: '0-10',
      percent: '%',
      count: 'count',
      celsius: '°C',
      hectopascals: 'hPa',
      hectopascalChange: 'hPa',
    },
  },
};
