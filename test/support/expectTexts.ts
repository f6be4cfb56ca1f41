import { screen } from '@testing-library/react-native';

/** Asserts that each of `texts` is on the screen exactly once. */
export function expectTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}
