import 'reflect-metadata';
import { KeyObject, webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  SubjectAlternativeNameExtension,
  X509CertificateGenerator,
} from '@peculiar/x509';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(0x05, 0x00);

export interface TestCertificate {
  subject: string;
  privateKey: webcrypto.CryptoKey;
  privateKeyPem: string;
  certificatePem: string;
  certificateBase64: string;
}

interface CertificateOptions {
  /** The certificate is self-signed without it. */
  issuer?: TestCertificate;
  isAuthority?: boolean;
  /** The object identifier of an extension without a value. */
  markerOid?: string;
  hostName?: string;
  notAfter?: Date;
}

export async function createCertificate(name: string, options: CertificateOptions = {}): Promise<TestCertificate> {
  const { issuer, isAuthority = false, markerOid, hostName, notAfter = new Date('2049-01-01') } = options;
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(KEY_ALGORITHM, true, ['sign', 'verify']);
  const subject = `CN=${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: KEY_ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(markerOid ? [new Extension(markerOid, false, DER_NULL)] : []),
      ...(hostName ? [new SubjectAlternativeNameExtension([{ type: 'dns', value: hostName }])] : []),
    ],
  });
  return {
    subject,
    privateKey,
    privateKeyPem: KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }).toString(),
    certificatePem: certificate.toString('pem'),
    certificateBase64: certificate.toString('base64'),
  };
}
