import { snapshotDevice, type TestAdapters } from '../../support/createTestAdapters';
import { waitUntil } from '../../support/waitUntil';
import { getText } from '../providers/support/replies';
import { createFakeLlamaFixture } from './support/createFakeLlamaFixture';
import { createModelFixture } from './support/createModelFixture';
import { createProjectorFixture } from './support/ggufFixtures';
import { getCatalogModel, startLocalReply } from './support/startLocalReply';

/** A fixture whose completions finish immediately. */
async function createLoadFixture() {
  const fixture = await createFakeLlamaFixture();
  fixture.llama.onCompletion = (completion) => completion.resolveCompletion({ content: 'Hello' });
  return fixture;
}

describe('loading', () => {
  test.each([
    ['an explicit context size', { n_ctx: 8192 }],
    ['every layer for the GPU', { n_gpu_layers: 999 }],
  ])('requests %s', async (_name, expectedParams) => {
    const fixture = await createLoadFixture();

    await startLocalReply(fixture).completion;

    expect(fixture.llama.loads).toMatchObject([expectedParams]);
  });

  test('reports its progress as a phase', async () => {
    const fixture = await createLoadFixture();

    const reply = startLocalReply(fixture);
    await reply.completion;

    expect(reply.events).toContainEqual({ type: 'phase', phase: 'loadingModel', progress: 0.5 });
  });

  test('reuses the context for the next reply', async () => {
    const fixture = await createLoadFixture();

    await startLocalReply(fixture).completion;
    await startLocalReply(fixture).completion;

    expect(fixture.llama.loads).toHaveLength(1);
  });

  test('releases one model before it loads another', async () => {
    const fixture = await createLoadFixture();
    const openContextCounts: number[] = [];
    fixture.llama.onLoad = () => void openContextCounts.push(fixture.llama.openContextCount);

    await startLocalReply(fixture).completion;
    await startLocalReply({ ...fixture, modelId: await fixture.importModel() }).completion;

    expect(openContextCounts).toEqual([0, 0]);
  });

  test('loads again when the context size changes', async () => {
    const fixture = await createLoadFixture();
    await startLocalReply(fixture).completion;

    fixture.catalog.setContextTokens(fixture.modelId, 2048);
    await startLocalReply(fixture).completion;

    expect(fixture.llama.loads.map((load) => load.n_ctx)).toEqual([8192, 2048]);
  });

  test('fails the reply with model_load_failed when llama.cpp rejects the file', async () => {
    const fixture = await createLoadFixture();
    fixture.llama.onLoad = () => Promise.reject(new Error('Failed to load model'));

    const { failure } = await startLocalReply(fixture).completion;

    expect(failure).toMatchObject({ code: 'model_load_failed' });
  });

  test('releases the context when the projector does not match', async () => {
    const fixture = await createLoadFixture();
    const { adapters, localModels, llama, modelId } = fixture;
    adapters.pickers.queueFile('mmproj.gguf', createProjectorFixture());
    await localModels.importProjector(modelId);
    await waitUntil(() => fixture.getModelRecord(modelId).projector?.status.state === 'ready');
    llama.isProjectorAccepted = false;

    const { failure } = await startLocalReply(fixture).completion;

    expect(failure).toMatchObject({ code: 'model_projector_mismatch' });
    expect(llama.openContextCount).toBe(0);
  });

  test('leaves the model available after a later kill', async () => {
    const fixture = await createLoadFixture();
    await startLocalReply(fixture).completion;

    const { catalog } = await createModelFixture(snapshotDevice(fixture.adapters));

    expect(catalog.getAvailability(fixture.modelId)).toEqual({ isAvailable: true });
  });

  test('counts prompt tokens without loading weights', async () => {
    const fixture = await createLoadFixture();
    const prompt = { messages: [{ role: 'user' as const, text: 'hi' }], tools: [] };

    await fixture.catalog.countPromptTokens(getCatalogModel(fixture, fixture.modelId), prompt);

    expect([fixture.llama.loads, fixture.llama.openContextCount]).toEqual([[], 1]);
  });
});

describe('a model that is too large for memory', () => {
  /** 2.4 GB of weights and a 0.5 GB KV cache on a device with 2.0 GB usable. */
  async function createOversizedFixture() {
    const fixture = await createLoadFixture();
    fixture.adapters.device.totalMemoryBytes = 3e9;
    const model = {
      ...getCatalogModel(fixture, fixture.modelId),
      fileSize: 2.4e9,
      kvBytesPerToken: 0.5e9 / 4000,
      contextTokens: 4000,
    };
    return { ...fixture, model };
  }

  test('is not loaded, and the error has the required and usable bytes', async () => {
    const fixture = await createOversizedFixture();

    const { failure } = await startLocalReply(fixture, { model: fixture.model }).completion;

    expect(failure).toMatchObject({
      code: 'model_memory_low',
      params: { requiredBytes: 3.2e9, usableBytes: 2e9 },
    });
    expect(fixture.llama.loads).toEqual([]);
  });

  test('is loaded after an explicit override', async () => {
    const fixture = await createOversizedFixture();
    fixture.localModels.updateLoadPolicy(fixture.modelId, { approvedMemoryBytes: 3.2e9 });

    await startLocalReply(fixture, { model: fixture.model }).completion;

    expect(fixture.llama.loads).toHaveLength(1);
  });
});

describe('after the process is killed during a load', () => {
  async function relaunchAfterCrash() {
    const fixture = await createLoadFixture();
    const { llama, modelId } = fixture;
    let deviceSnapshot!: TestAdapters;
    llama.onLoad = () => {
      deviceSnapshot = { ...snapshotDevice(fixture.adapters), llama };
    };
    await startLocalReply(fixture).completion;
    llama.loads = [];
    llama.onLoad = () => {};
    return { ...(await createModelFixture(deviceSnapshot)), llama, modelId };
  }

  test('the model is unavailable with the reason load_crashed', async () => {
    const { catalog, modelId } = await relaunchAfterCrash();

    expect(catalog.getAvailability(modelId)).toMatchObject({ reason: 'load_crashed' });
  });

  test('a request names the model and does not load it', async () => {
    const fixture = await relaunchAfterCrash();

    const { failure } = await startLocalReply(fixture).completion;

    expect(failure).toMatchObject({ code: 'model_load_crashed', params: { name: 'Compact 3B' } });
    expect(fixture.llama.loads).toEqual([]);
  });

  test('a CPU-only retry loads it with no GPU layers', async () => {
    const fixture = await relaunchAfterCrash();
    fixture.localModels.updateLoadPolicy(fixture.modelId, { hasCrashed: false, isCpuOnly: true });

    await startLocalReply(fixture).completion;

    expect(fixture.llama.loads).toMatchObject([{ n_gpu_layers: 0 }]);
  });
});

describe('unloading', () => {
  test('a memory warning releases an idle model', async () => {
    const fixture = await createLoadFixture();
    await startLocalReply(fixture).completion;

    fixture.adapters.lifecycle.emitEvent('memoryWarning');
    await waitUntil(() => fixture.localModels.runtimeStore.getState().loadedModel === null);

    expect(fixture.llama.openContextCount).toBe(0);
  });

  test('a memory warning fails a running reply after its partial text', async () => {
    const fixture = await createFakeLlamaFixture();
    const reply = startLocalReply(fixture);
    (await fixture.waitForCompletion()).emitToken({ content: 'Partial' });

    fixture.adapters.lifecycle.emitEvent('memoryWarning');

    expect((await reply.completion).failure).toMatchObject({ code: 'model_memory_warning' });
    expect(getText(reply)).toBe('Partial');
  });

  test('deleting a model ends its reply and releases its context', async () => {
    const fixture = await createFakeLlamaFixture();
    const reply = startLocalReply(fixture);
    await fixture.waitForCompletion();

    await fixture.localModels.deleteFile(fixture.modelId, 'weights');

    expect((await reply.completion).failure).toMatchObject({ code: 'model_unloaded' });
    expect(fixture.llama.openContextCount).toBe(0);
  });

  test('deleting another model does not wait for the running reply', async () => {
    const fixture = await createFakeLlamaFixture();
    const otherModelId = await fixture.importModel();
    startLocalReply(fixture);
    const completion = await fixture.waitForCompletion();

    await fixture.localModels.deleteFile(otherModelId, 'weights');

    expect(completion.isSettled).toBe(false);
  });
});
