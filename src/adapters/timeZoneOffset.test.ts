import { computeUtcOffsetMinutes } from './timeZoneOffset';

test.each([
  ['America/New_York', '2027-03-14T06:59:59Z', -300],
  ['America/New_York', '2027-03-14T07:00:00Z', -240],
  ['America/New_York', '2027-01-07T05:00:30Z', -300],
  ['Asia/Kathmandu', '2027-01-07T12:00:00Z', 345],
  ['UTC', '2027-01-07T00:00:00Z', 0],
])('%s at %s is %d minutes from UTC', (timeZone, isoTime, expected) => {
  expect(computeUtcOffsetMinutes(timeZone, Date.parse(isoTime))).toBe(expected);
});

test('a zone alias works where it is valid only after the default zone was read, as on iOS', () => {
  const { DateTimeFormat } = Intl;
  let isDefaultZoneRead = false;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    isDefaultZoneRead ||= options?.timeZone === undefined;
    if (!isDefaultZoneRead) throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });

  expect(computeUtcOffsetMinutes('US/Pacific', Date.parse('2027-01-07T12:00:00Z'))).toBe(-480);
});
