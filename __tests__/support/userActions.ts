import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './pressButton';

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function sendMessage(text: string): Promise<void> {
  await typeText('Message', text);
  await pressButton('Send');
}
