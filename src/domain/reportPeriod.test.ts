import { getReportPeriod } from './reportPeriod';

test('3 months end today and directly follow the previous 3', () => {
  expect(getReportPeriod('2027-01-07', 3)).toMatchObject({
    range: { startDate: '2026-10-08', endDate: '2027-01-07' },
    previousRange: { startDate: '2026-07-08', endDate: '2026-10-07' },
  });
});

test('1 month on March 31 is all of March, after all of February', () => {
  expect(getReportPeriod('2027-03-31', 1)).toMatchObject({
    range: { startDate: '2027-03-01', endDate: '2027-03-31' },
    previousRange: { startDate: '2027-02-01', endDate: '2027-02-28' },
  });
});

test('24 months are the history range and have no previous period', () => {
  expect(getReportPeriod('2027-01-07', 24)).toMatchObject({
    range: { startDate: '2025-01-08', endDate: '2027-01-07' },
    previousRange: null,
  });
});

test('a leap day does not extend the previous 12 months beyond the history range', () => {
  expect(getReportPeriod('2029-01-07', 12).previousRange?.startDate).toBe('2027-01-09');
});
