import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { ConfigError, type Config } from '../config.js';
import { readJsonFile } from '../lib/read-json-file.js';
import { createAppStoreVerifier } from './app-store/verifier.js';
import { createPublisherClient, serviceAccountSchema } from './google-play/publisher-client.js';
import { createGooglePlayVerifier } from './google-play/verifier.js';
import type { StoreVerifiers } from './store-verifier.js';

function readRootCertificate(filePath: string): X509Certificate {
  try {
    return new X509Certificate(readFileSync(filePath));
  } catch (error) {
    throw new ConfigError(
      `APP_STORE_ROOT_CERTIFICATE_FILE ${filePath} is invalid: ${String(error)}`,
    );
  }
}

/** Returns a verifier for each store whose variables are set. */
export function createStoreVerifiers(config: Config, getNow: () => Date): StoreVerifiers {
  const verifiers: StoreVerifiers = {};
  const isSandboxAllowed = config.ALLOW_SANDBOX_PURCHASES;

  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appId } = config;
  if (bundleId && appId !== undefined && config.APP_STORE_ROOT_CERTIFICATE_FILE) {
    const rootCertificate = readRootCertificate(config.APP_STORE_ROOT_CERTIFICATE_FILE);
    verifiers.app_store = createAppStoreVerifier({
      bundleId,
      appId,
      rootCertificate,
      isSandboxAllowed,
    });
  }

  const { GOOGLE_PLAY_PACKAGE_NAME: packageName, GOOGLE_PLAY_BASE_URL: baseUrl } = config;
  if (packageName && config.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE) {
    const serviceAccount = readJsonFile(
      'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE',
      config.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
      serviceAccountSchema,
    );
    const client = createPublisherClient({ baseUrl, packageName, serviceAccount, getNow });
    verifiers.google_play = createGooglePlayVerifier({ client, isSandboxAllowed, getNow });
  }
  return verifiers;
}
