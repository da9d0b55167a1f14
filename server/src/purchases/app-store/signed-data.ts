import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { InvalidReceiptError } from '../store-verifier.js';

export const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const CLOCK_TOLERANCE_MS = 60_000;

const headerSchema = z.object({ x5c: z.tuple([z.string(), z.string(), z.string()]) });
const signedDateSchema = z.object({ signedDate: z.number() });

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const { extensions = [] } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions.some(({ extnID }) => extnID === oid);
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, instantMs: number): boolean {
  return (
    Date.parse(validFrom) - CLOCK_TOLERANCE_MS <= instantMs &&
    instantMs <= Date.parse(validTo) + CLOCK_TOLERANCE_MS
  );
}

/** Returns the leaf certificate. The root in the header is ignored in favour of the pinned one. */
function verifyChain(jws: string, root: X509Certificate): X509Certificate {
  const [leafBase64, intermediateBase64] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const leaf = new X509Certificate(Buffer.from(leafBase64, 'base64'));
  const intermediate = new X509Certificate(Buffer.from(intermediateBase64, 'base64'));
  const { signedDate } = signedDateSchema.parse(decodeJwt(jws));

  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('The x5c chain does not lead to the pinned root');
  }
  // Apple issues certificates to developers too; these extensions mark the App Store's own.
  if (
    !hasExtension(leaf, RECEIPT_SIGNER_OID) ||
    !hasExtension(intermediate, APPLE_INTERMEDIATE_OID)
  ) {
    throw new Error('The x5c chain lacks the App Store extensions');
  }
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedDate))) {
    throw new Error(`A certificate is not valid at signedDate ${signedDate}`);
  }
  return leaf;
}

/** Verifies a JWS that the App Store signed and returns its payload. */
export async function verifySignedData<Payload>(
  jws: string,
  rootCertificate: X509Certificate,
  payloadSchema: z.ZodType<Payload>,
): Promise<Payload> {
  try {
    const leaf = verifyChain(jws, rootCertificate);
    await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    return payloadSchema.parse(decodeJwt(jws));
  } catch (error) {
    throw new InvalidReceiptError('The data is not signed by the App Store', error);
  }
}
