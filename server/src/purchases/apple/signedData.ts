/** Opens what the App Store has signed: a JWS that carries its own certificate chain. */
import 'reflect-metadata';

import { createHash, X509Certificate } from 'node:crypto';

import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

/** Apple's root signs much else, such as every developer's payment certificates. */
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .base64()
  .transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);
const datedSchema = z.looseObject({ signedDate: z.number() });

const isIssuedBy = (subject: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

const isMarked = (certificate: X509Certificate, oid: string) =>
  new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;

const wasValidAt = ({ validFrom, validTo }: X509Certificate, at: number) =>
  Date.parse(validFrom) <= at && at <= Date.parse(validTo);

function demand(condition: boolean, otherwise: string) {
  if (!condition) throw new Error(otherwise);
}

/** Gives the payload, or throws unless a receipt signer under that root signed it. */
export async function openSigned(jws: string, rootSha256: string): Promise<unknown> {
  const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const [leaf, intermediate, root] = chain;
  demand(createHash('sha256').update(root.raw).digest('hex') === rootSha256, 'Foreign root.');
  demand(isIssuedBy(intermediate, root) && isIssuedBy(leaf, intermediate), 'Broken chain.');
  demand(
    isMarked(leaf, RECEIPT_SIGNER_OID) && isMarked(intermediate, INTERMEDIATE_OID),
    'Not a receipt signer.'
  );
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });

  // A phone keeps a transaction past its certificate's expiry, so today's date is no test.
  const payload = datedSchema.parse(decodeJwt(jws));
  demand(
    chain.every((certificate) => wasValidAt(certificate, payload.signedDate)),
    'Signed outside the life of its certificates.'
  );
  return payload;
}
