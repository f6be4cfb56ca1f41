import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

test('text that shrinks to fit overrides the line height of its class', () => {
  render(<AppText adjustsFontSizeToFit>Good afternoon</AppText>);

  const style = StyleSheet.flatten(screen.getByText('Good afternoon').props.style);

  expect(Object.entries(style)).toContainEqual(['lineHeight', undefined]);
});
