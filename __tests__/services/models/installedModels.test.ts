import { snapshotDevice, type TestAdapters } from '../../support/createTestAdapters';
import { waitUntil } from '../../support/waitUntil';
import { createModelFixture, type ModelFixture } from './support/createModelFixture';
import { createGgufFixture, createProjectorFixture } from './support/ggufFixtures';
import { startFileServer } from './support/startFileServer';

async function downloadProjector(fixture: ModelFixture, modelId: string, content: Buffer) {
  const { url } = await startFileServer(content);
  fixture.localModels.downloadProjector(modelId, await fixture.localModels.inspectUrl(url));
  return waitUntil(() => {
    const status = fixture.getModelRecord(modelId).projector?.status;
    return status?.state !== 'downloading' && status;
  });
}

describe('importing a model', () => {
  test('copies the picked file into the model directory', async () => {
    const { importModel, readWeights } = await createModelFixture();
    const content = createGgufFixture({ seed: 3 });

    const modelId = await importModel(content);

    expect((await readWeights(modelId)).equals(content)).toBe(true);
  });

  test('uses the file name when the metadata has no name', async () => {
    const { importModel, getModelRecord } = await createModelFixture();

    const modelId = await importModel(createGgufFixture({ metadata: { 'general.name': '' } }));

    expect(getModelRecord(modelId).name).toBe('imported');
  });

  test('adds nothing when the user cancels the picker', async () => {
    const { localModels } = await createModelFixture();

    await localModels.importModel();

    expect(localModels.store.getState().models).toEqual([]);
  });

  test('fails with not_enough_space when the file cannot fit', async () => {
    const { importModel, getModelRecord, adapters } = await createModelFixture();
    adapters.files.setFreeBytes(100);

    const { status } = getModelRecord(await importModel()).weights;

    expect(status).toMatchObject({ failure: { code: 'not_enough_space' } });
  });
});

describe('a vision projector', () => {
  test('gives its model the vision capability', async () => {
    const fixture = await createModelFixture();
    const modelId = await fixture.importModel();

    await downloadProjector(fixture, modelId, createProjectorFixture());

    expect(fixture.catalog.getModel(modelId)?.capabilities).toEqual(['vision']);
  });

  test('is rejected if the file is a chat model', async () => {
    const fixture = await createModelFixture();
    const modelId = await fixture.importModel();

    const status = await downloadProjector(fixture, modelId, createGgufFixture());

    expect(status).toMatchObject({ failure: { code: 'gguf_not_projector' } });
  });

  test('is deleted with its model', async () => {
    const fixture = await createModelFixture();
    const modelId = await fixture.importModel();
    await downloadProjector(fixture, modelId, createProjectorFixture());

    await fixture.localModels.deleteFile(modelId, 'weights');

    expect(await fixture.adapters.files.listDirectory('models')).toEqual([]);
  });

  test('can be deleted without its model', async () => {
    const fixture = await createModelFixture();
    const modelId = await fixture.importModel();
    await downloadProjector(fixture, modelId, createProjectorFixture());

    await fixture.localModels.deleteFile(modelId, 'projector');

    expect(fixture.catalog.getModel(modelId)).toMatchObject({
      capabilities: [],
      downloadState: 'ready',
    });
  });
});

describe('at launch', () => {
  test('a model is still ready after the data directory has moved', async () => {
    const { importModel, adapters } = await createModelFixture();
    const modelId = await importModel();

    const { catalog } = await createModelFixture(snapshotDevice(adapters));

    expect(catalog.getModel(modelId)).toMatchObject({
      downloadState: 'ready',
      localPath: expect.stringMatching(/^models\/[\w-]+\.gguf$/),
    });
  });

  test('a model whose file is missing is flagged and keeps its record', async () => {
    const { importModel, adapters } = await createModelFixture();
    const modelId = await importModel();
    await adapters.files.deletePath('models');

    const { getModelRecord } = await createModelFixture(snapshotDevice(adapters));

    expect(getModelRecord(modelId)).toMatchObject({
      name: 'Compact 3B',
      weights: { status: { state: 'failed', failure: { code: 'model_file_missing' } } },
    });
  });

  test('a model whose file has changed size is not ready', async () => {
    const { importModel, getModelRecord, adapters } = await createModelFixture();
    const modelId = await importModel();
    await adapters.files.writeBytes(getModelRecord(modelId).weights.path, new Uint8Array(10));

    const { catalog } = await createModelFixture(snapshotDevice(adapters));

    expect(catalog.getModel(modelId)?.downloadState).toBe('failed');
  });

  test('files that no record references are deleted', async () => {
    const { importModel, getModelRecord, adapters } = await createModelFixture();
    const { path } = getModelRecord(await importModel()).weights;
    await adapters.files.writeBytes('models/orphan.gguf.part', new Uint8Array(10));

    const relaunched = await createModelFixture(snapshotDevice(adapters));

    const names = await relaunched.adapters.files.listDirectory('models');
    expect(names.map((name) => `models/${name}`)).toEqual([path]);
  });

  test('an interrupted import has failed and leaves no file', async () => {
    const { importModel, adapters } = await createModelFixture();
    let deviceSnapshot!: TestAdapters;
    jest.spyOn(adapters.files, 'excludeFromBackup').mockImplementation(async () => {
      deviceSnapshot = snapshotDevice(adapters);
    });
    const modelId = await importModel();

    const { getModelRecord } = await createModelFixture(deviceSnapshot);

    expect(getModelRecord(modelId).weights.status).toMatchObject({
      failure: { code: 'model_import_interrupted' },
    });
    expect(await deviceSnapshot.files.listDirectory('models')).toEqual([]);
  });

  test('a file that was renamed just before the process was killed is ready', async () => {
    const { importModel, adapters } = await createModelFixture();
    const { movePath } = adapters.files;
    let deviceSnapshot!: TestAdapters;
    jest.spyOn(adapters.files, 'movePath').mockImplementation(async (source, destination) => {
      await movePath(source, destination);
      deviceSnapshot = snapshotDevice(adapters);
    });
    const modelId = await importModel();

    const { catalog } = await createModelFixture(deviceSnapshot);

    expect(catalog.getAvailability(modelId)).toEqual({ isAvailable: true });
  });
});
