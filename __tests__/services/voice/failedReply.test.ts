import { waitUntil } from '../../support/waitUntil';
import { createVoiceFixture } from './support/createVoiceFixture';

const VIDEO_CALL = JSON.stringify({
  name: 'create_file',
  parameters: { kind: 'video', fileName: 'waves.mp4', content: 'Waves' },
});

async function failVideoRequest() {
  const fixture = await createVoiceFixture();
  await fixture.openSession();
  fixture.speech.recognizeText('Make a video');
  await fixture.llama.finishCompletion(VIDEO_CALL);
  await fixture.waitForNotice();
  return fixture;
}

test('resendTranscript regenerates a failed reply without repeating the question', async () => {
  const { voice, llama, waitForPhase, readMessages } = await failVideoRequest();

  voice.resendTranscript();
  await llama.finishCompletion('Done.');
  await waitForPhase('listening');

  expect(await readMessages('user')).toHaveLength(1);
});

test('resendTranscript still regenerates after the regeneration was blocked', async () => {
  const { voice, llama, localModels, waitForPhase, readMessages } = await failVideoRequest();
  const modelId = localModels.store.getState().models[0]!.id;
  localModels.updateLoadPolicy(modelId, { hasCrashed: true });
  voice.resendTranscript();
  await waitUntil(() => voice.store.getState().notice?.type === 'blocked');
  localModels.updateLoadPolicy(modelId, { hasCrashed: false });

  voice.resendTranscript();
  await llama.finishCompletion('Done.');
  await waitForPhase('listening');

  expect(await readMessages('user')).toHaveLength(1);
});

test('a new question after a failed reply is a new message', async () => {
  const { voice, waitForPhase, completeTurn, readMessages } = await failVideoRequest();
  voice.handleTap();
  await waitForPhase('listening');

  await completeTurn('Hello', 'Hi.');

  expect(await readMessages('user')).toMatchObject([{ text: 'Make a video' }, { text: 'Hello' }]);
});
