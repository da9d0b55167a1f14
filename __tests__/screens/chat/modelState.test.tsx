import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';
import { renderFakeChat, renderHostedChat, storeTurn } from './renderChat';

test('lists the ways to get a model when there is none', async () => {
  await renderApp({ hasLocalProfile: true });

  await pressButton('New chat');

  expect(await screen.findByText('Download a model')).toBeOnTheScreen();
});

test('warns at 90% of the allowance', async () => {
  await renderHostedChat({ allowanceUsedTokens: 270_000 });

  expect(screen.getByText(/over 90%/)).toBeOnTheScreen();
});

test('names a model that has been deleted', async () => {
  await renderFakeChat({
    prepareServices: ({ localModels, models }) =>
      localModels.deleteFile(models.getDefaultModel()!.id, 'weights'),
  });

  expect(screen.getByText('Scripted test model is no longer available.')).toBeOnTheScreen();
});

test('marks a change of model in the transcript', async () => {
  await renderFakeChat({
    async prepareServices(services, conversationId) {
      await storeTurn(services, conversationId, 'Hello');
      const model = { ...services.models.getDefaultModel()!, id: 'local:other', name: 'Other' };
      await services.conversations.setModel(conversationId, model);
    },
  });

  expect(await screen.findByText('Switched to Other')).toBeOnTheScreen();
});
