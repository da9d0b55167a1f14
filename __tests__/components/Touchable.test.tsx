import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '@/components/ui/Touchable';

test('dims while it is pressed', () => {
  render(<Touchable label="Save" />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.6 });
});

test('is opaque again after the press', () => {
  render(<Touchable label="Save" />);
  fireEvent(screen.getByRole('button'), 'pressIn');

  fireEvent(screen.getByRole('button'), 'pressOut');

  expect(screen.getByRole('button')).toHaveStyle({ opacity: 1 });
});

test('does not dim while it is disabled', () => {
  render(<Touchable label="Save" disabled />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button')).toHaveStyle({ opacity: 1 });
});
