import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Apple's root also issues developers' certificates. Only the App Store's chain has these extensions.
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';

const certificateSchema = z.string().transform(base64 => new X509Certificate(Buffer.from(base64, 'base64')));
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });

function assertIssued(certificate: X509Certificate, issuer: X509Certificate, markerOid: string): void {
  if (!issuer.ca || !certificate.checkIssued(issuer) || !certificate.verify(issuer.publicKey)) {
    throw new Error(`Certificate is not issued by the expected authority: subject=${certificate.subject}`);
  }
  if (!new ParsedCertificate(certificate.toString()).getExtension(markerOid)) {
    throw new Error(`Certificate lacks an extension: oid=${markerOid} subject=${certificate.subject}`);
  }
}

function assertValidAt(certificate: X509Certificate, time: Date): void {
  if (time < new Date(certificate.validFrom) || time > new Date(certificate.validTo)) {
    throw new Error(`Certificate is not valid at signedDate=${time.toISOString()}: subject=${certificate.subject}`);
  }
}

/** Returns the payload of data that the App Store signed. The root in the `x5c` header is ignored for `root`. */
export async function verifyAppleJws(jws: string, root: X509Certificate): Promise<unknown> {
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  assertIssued(intermediate, root, INTERMEDIATE_MARKER_OID);
  assertIssued(leaf, intermediate, LEAF_MARKER_OID);
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });

  const payload = decodeJwt(jws);
  const signedDate = z.coerce.date().parse(payload.signedDate);
  for (const certificate of [leaf, intermediate, root]) assertValidAt(certificate, signedDate);
  return payload;
}
