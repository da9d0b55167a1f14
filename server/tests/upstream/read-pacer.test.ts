import 'reflect-metadata';
import { X509CertificateGenerator } from '@peculiar/x509';
import { KeyObject } from 'node:crypto';
import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { listenOnPort } from '../../src/lib/listen-on-port.js';
import { ReadPacer } from '../../src/upstream/read-pacer.js';
import { createUpstreamAgents } from '../../src/upstream/upstream-agents.js';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const PAUSE_MS = 100;

async function createTlsIdentity() {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=upstream.test',
    signingAlgorithm: ALGORITHM,
    keys,
  });
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { cert: certificate.toString('pem'), key };
}

/** Returns a function that opens a response whose headers have arrived and whose body is empty. */
async function startUpstream(protocol: 'http' | 'https') {
  const identity = await createTlsIdentity();
  const server = protocol === 'https' ? https.createServer(identity) : http.createServer();
  const port = await listenOnPort(server, '127.0.0.1', 0);
  const agent = createUpstreamAgents()[protocol];
  onTestFinished(() => {
    agent.destroy();
    server.close();
  });

  return async function openResponse() {
    const options = { host: '127.0.0.1', port, agent, ca: identity.cert };
    const request = { http, https }[protocol].get({ ...options, servername: 'upstream.test' });
    const [, writer] = (await once(server, 'request')) as [IncomingMessage, ServerResponse];
    writer.flushHeaders();
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    return { request, writer, response };
  };
}

describe.each(['http', 'https'] as const)('over %s', (protocol) => {
  test('reads no byte during the pause', async () => {
    const { writer, response } = await (await startUpstream(protocol))();
    const initialByteCount = response.socket.bytesRead;

    const pause = new ReadPacer(PAUSE_MS).pauseResponse(response, 1);
    writer.write('late');
    await pause;

    expect(response.socket.bytesRead).toBe(initialByteCount);
  });

  test('delivers a body of several reads intact after the pause', async () => {
    const { writer, response } = await (await startUpstream(protocol))();
    const body = Array.from({ length: 100_000 }, (_, index) => index).join();

    const pause = new ReadPacer(PAUSE_MS).pauseResponse(response, 1);
    writer.end(body);
    await pause;

    expect(await text(response)).toBe(body);
  });

  test('reuses the connection of a complete response', async () => {
    const openResponse = await startUpstream(protocol);
    const { writer, response } = await openResponse();
    writer.end('first');
    await text(response);

    const { request } = await openResponse();

    expect(request.reusedSocket).toBe(true);
  });
});

test('does not pause after a large read', async () => {
  const { response } = await (await startUpstream('http'))();

  void new ReadPacer(PAUSE_MS).pauseResponse(response, 64 * 1024);

  expect(response.socket.isPaused()).toBe(false);
});
