import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';
import {
  APPLE_INTERMEDIATE_OID,
  RECEIPT_SIGNER_OID,
} from '../../src/purchases/app-store/signed-data.js';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

interface Identity {
  certificate: X509Certificate;
  keys: CryptoKeyPair;
}

interface IdentityOptions {
  isAuthority: boolean;
  oid?: string;
  notAfter?: Date;
}

export interface CertificateChain {
  root: Identity;
  intermediate: Identity;
  leaf: Identity;
}

async function createIdentity(
  name: string,
  issuer: Identity | undefined,
  { isAuthority, oid, notAfter = new Date('2040-01-01') }: IdentityOptions,
): Promise<Identity> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { certificate, keys };
}

export interface ChainOptions {
  root?: Identity;
  intermediate?: Partial<IdentityOptions>;
  leaf?: Partial<IdentityOptions>;
}

/** Creates a chain with the structure of the App Store's, except as `options` says. */
export async function createChain(options: ChainOptions = {}): Promise<CertificateChain> {
  const root = options.root ?? (await createIdentity('Root', undefined, { isAuthority: true }));
  const intermediate = await createIdentity('Intermediate', root, {
    isAuthority: true,
    oid: APPLE_INTERMEDIATE_OID,
    ...options.intermediate,
  });
  const leafOptions = { isAuthority: false, oid: RECEIPT_SIGNER_OID, ...options.leaf };
  return { root, intermediate, leaf: await createIdentity('Leaf', intermediate, leafOptions) };
}

export function signPayload(chain: CertificateChain, payload: JWTPayload): Promise<string> {
  const { leaf, intermediate, root } = chain;
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.keys.privateKey);
}
