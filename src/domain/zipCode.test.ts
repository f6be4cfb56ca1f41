import { parseZipCode } from './zipCode';

test.each([
  '02134',
  ' 02134 ',
  '02134-1234',
  '02134 1234',
  '02134 – 1234',
  '021341234',
  '０２１３４',
])('"%s" is ZIP code 02134', (text) => {
  expect(parseZipCode(text)).toBe('02134');
});

test.each(['', '2134', '021345', '02134-12', 'O2134', 'K1A 0B1'])(
  '"%s" is not a ZIP code',
  (text) => {
    expect(parseZipCode(text)).toBeNull();
  },
);
