/** Signs as the App Store does, under a certificate chain made here. */
import 'reflect-metadata';

import { createHash, randomUUID, webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const mark = (oid) => new Extension(oid, false, Uint8Array.of(5, 0));
const authority = (isCa) => new BasicConstraintsExtension(isCa, undefined, true);

async function issue(name, namedCurve, extensions, issuer, notAfter = new Date('2040-01-01')) {
  const keys = await webcrypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions,
  });
  return { keys, certificate };
}

export async function createAppStoreSigner({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
  intermediateIsCa = true,
  leafNotAfter = undefined,
} = {}) {
  const root = await issue('Root', 'P-384', [authority(true)]);
  const middle = await issue(
    'Middle',
    'P-384',
    [authority(intermediateIsCa), mark(intermediateOid)],
    root
  );
  const leaf = await issue('Leaf', 'P-256', [mark(leafOid)], middle, leafNotAfter);
  const chain = [leaf, middle, root].map(({ certificate }) => certificate.toString('base64'));

  const sign = (payload, x5c = chain) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.keys.privateKey);

  return {
    chain,
    rootSha256: createHash('sha256').update(Buffer.from(root.certificate.rawData)).digest('hex'),
    sign,
    async signNotification(notificationType, transaction, renewal) {
      const { bundleId, environment, signedDate, originalTransactionId } = transaction;
      const data = {
        bundleId,
        environment,
        signedTransactionInfo: await sign(transaction),
        signedRenewalInfo:
          renewal && (await sign({ originalTransactionId, signedDate, ...renewal })),
      };
      return sign({ notificationType, notificationUUID: randomUUID(), signedDate, data });
    },
  };
}
