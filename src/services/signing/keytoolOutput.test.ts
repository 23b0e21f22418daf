import fc from 'fast-check';

import { formatDistinguishedName, parseJarSigners, parseKeystoreListing } from './keytoolOutput';

function printCertificate(owner: string, sha256: string): string {
  return [
    `Owner: ${owner}`,
    'Valid from: Mon Jan 11 04:36:48 UTC 2027 until: Thu Jan 11 04:36:48 UTC 2052',
    'Certificate fingerprints:',
    '\t SHA1: 28:05',
    `\t SHA256: ${sha256}`,
    'Subject Public Key Algorithm: 2048-bit RSA key',
  ].join('\n');
}

function printListing(owner: string): string {
  return [
    'Keystore type: JKS',
    'Alias name: trusted\nEntry type: trustedCertEntry',
    printCertificate('CN=Trusted', '00:00'),
    'Alias name: upload\nEntry type: PrivateKeyEntry',
    printCertificate(owner, '40:A7'),
    printCertificate('CN=Issuer', 'FF:FF'),
  ].join('\n');
}

test('parseKeystoreListing describes each private key by the first certificate of its chain', () => {
  expect(parseKeystoreListing(printListing('CN=First, O=Example, C=JP'))).toEqual([
    {
      alias: 'upload',
      storeType: 'JKS',
      certCN: 'First',
      sha256: '40:A7',
      sha1: '28:05',
      algorithm: 'RSA 2048',
      validFrom: new Date('2027-01-11T04:36:48Z'),
      validUntil: new Date('2052-01-11T04:36:48Z'),
    },
  ]);
});

test('parseKeystoreListing uses the whole name when it has no CN', () => {
  expect(parseKeystoreListing(printListing('O=Example, C=JP'))[0]?.certCN).toBe('O=Example, C=JP');
});

test('parseKeystoreListing reads any quoted common name', () => {
  fc.assert(
    fc.property(fc.string(), (name) => {
      const owner = `O=Example, CN="${name.replace(/["\\]/g, '\\$&')}", C=JP`;
      expect(parseKeystoreListing(printListing(owner))[0]?.certCN).toBe(name.trim());
    }),
    { seed: 1 },
  );
});

test('parseJarSigners counts a certificate chain as one signer', () => {
  const output = ['Signer #1:', printCertificate('CN=A', 'AA'), printCertificate('CN=Issuer', 'FF')].join(
    '\n',
  );

  expect(parseJarSigners(output)).toEqual(['AA']);
});

test('formatDistinguishedName leaves no separator, quote or non-ASCII character in the value', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(formatDistinguishedName(name)).toMatch(/^CN=([\w.!~*'()-]|\\[0-9A-F]{2})*$/);
    }),
    { seed: 1 },
  );
});
