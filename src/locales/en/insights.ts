export const insights = {
  moreDataNeeded: 'More data needed',
  remainingEntries: {
    one: '1 more check-in and this card will show %{topic}.',
    other: '%{count} more check-ins and this card will show %{topic}.',
  },
  entryProgress: '%{entryCount} of %{requiredCount} check-ins',
  unclear: 'No clear difference yet',
  groupLabel: '%{name} · %{days}',
  noValue: '–',
  method: {
    title: 'How this is worked out',
    buttonLabel: 'How this is worked out: %{label}',
    range: 'This uses all your check-ins from the last two years, whatever the chart is showing.',
    threshold:
      'The bars show your average severity, from 0 to 10. A difference is named only when each group has at least %{minGroupSize} days, the averages are at least 1 point apart, and the gap is well beyond your usual ups and downs.',
  },
  therapy: {
    label: 'Therapy and severity',
    topic: 'how days with more and less therapy compare',
    lower: 'Lower on days with more therapy',
    higher: 'Higher on days with more therapy',
    first: 'More',
    second: 'Less',
    smallGroup:
      'This needs %{minGroupSize} check-ins on days with more therapy and %{minGroupSize} on days with less.',
    grouping:
      'Your check-in days are split in two at your middle amount of daily therapy. Days with no record from your device are left out.',
    caution: 'A pattern, not a cause. People often use more therapy on bad days.',
  },
  pressure: {
    label: 'Pressure and severity',
    topic: 'how you feel after the air pressure drops',
    lower: 'Lower after a pressure drop',
    higher: 'Higher after a pressure drop',
    first: 'Drop',
    second: 'Other',
    smallGroup:
      'This needs %{minGroupSize} check-ins after a pressure drop and %{minGroupSize} on other days with weather recorded.',
    grouping:
      'A check-in counts as after a drop if the pressure fell by more than 6 hPa in 24 hours, that day or the day before. It is compared with your other days that have a pressure reading.',
    caution: 'A pattern, not a cause. Other things change with the weather too.',
  },
  tags: {
    label: 'Triggers on hard days',
    topic: 'which triggers come up on your hardest days',
    heading: 'What you noted most often',
    noHighDays: 'No hard days recorded',
    noTags: 'No triggers noted on hard days',
    definition: 'A hard day has a severity of %{highTotal} or more.',
    first: 'Hard · %{taggedCount} of %{dayCount}',
    second: 'Other · %{taggedCount} of %{dayCount}',
    grouping:
      'These are the triggers, up to five, that you noted most often on days with a severity of %{highTotal} or more.',
    comparison:
      'Each is shown beside its share of your other days. A trigger that is just as common on other days says little about the hard ones.',
    caution: 'A pattern, not a cause. It is natural to look harder for triggers on a bad day.',
  },
};
