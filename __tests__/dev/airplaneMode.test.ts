import { WebSocketServer } from 'ws';

import { createTestAdapters } from '../support/createTestAdapters';
import { startHttpServer } from '../support/startHttpServer';

test('blocks a request to the internet without recording it', async () => {
  const { network } = createTestAdapters();
  const { url } = await startHttpServer((_, response) => response.end());
  network.setAirplaneMode(true);

  await expect(network.fetch(`${url}/account`)).rejects.toThrow('airplane mode');
  expect(network.requests).toEqual([]);
});

test('allows a request to Ollama', async () => {
  const { network } = createTestAdapters();
  const { url } = await startHttpServer((_, response) => response.end());
  network.setAirplaneMode(true);

  expect((await network.fetch(`${url}/api/tags`)).status).toBe(200);
});

test('fails a response body that is streaming', async () => {
  const { network } = createTestAdapters();
  const { url } = await startHttpServer((_, response) => response.write('partial'));
  const text = (await network.fetch(url)).text();

  network.setAirplaneMode(true);

  await expect(text).rejects.toThrow('airplane mode');
});

test('closes an open socket with code 1006', async () => {
  const { network } = createTestAdapters();
  const { url, server } = await startHttpServer();
  new WebSocketServer({ server });
  const socket = network.openSocket(url.replace('http', 'ws'));
  await new Promise<void>((resolve) => (socket.onopen = resolve));
  socket.onclose = jest.fn();

  network.setAirplaneMode(true);

  expect(socket.onclose).toHaveBeenCalledWith({ code: 1006 });
});
