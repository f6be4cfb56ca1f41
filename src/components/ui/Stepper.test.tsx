import { render, screen } from '@testing-library/react-native';

import { Stepper } from './Stepper';

test.each(['Decrease hour', 'Increase hour'])(
  'a screen reader speaks the value on the button %s',
  async (name) => {
    render(<Stepper label="Hour" valueText="10" onStep={jest.fn()} />);

    expect(await screen.findByRole('button', { name })).toHaveAccessibilityValue({ text: '10' });
  },
);
