import { parse } from 'date-fns/parse';

/** A private key's entry in a keystore, described by its own certificate. */
export interface KeystoreEntry {
  alias: string;
  storeType: string;
  certCN: string;
  sha256: string;
  sha1: string;
  algorithm: string;
  validFrom: Date;
  validUntil: Date;
}

/** Reads `keytool -list -v`, printed in English and UTC. Entries without a private key are left out. */
export function parseKeystoreListing(output: string): KeystoreEntry[] {
  const storeType = readField(output, /^Keystore type: (.+)$/m).toUpperCase();
  return output
    .split(/^(?=Alias name: )/m)
    .filter((block) => /^Entry type: PrivateKeyEntry$/m.test(block))
    .map((block) => ({
      storeType,
      alias: readField(block, /^Alias name: (.*)$/m),
      certCN: parseCommonName(readField(block, /^Owner: (.*)$/m)),
      sha256: readSha256(block),
      sha1: readField(block, /^\s+SHA1: (\S+)$/m),
      algorithm: readField(block, /^Subject Public Key Algorithm: (\S+ \S+)/m).replace(
        /(\d+)-bit (\S+)/,
        '$2 $1',
      ),
      validFrom: parseUtcDate(readField(block, /^Valid from: (.+) until:/m)),
      validUntil: parseUtcDate(readField(block, /^Valid from: .+ until: (.+)$/m)),
    }));
}

/** Reads `keytool -printcert -jarfile`. The first certificate of each signer's chain is its own. */
export function parseJarSigners(output: string): string[] {
  return output
    .split(/^Signer #\d+:$/m)
    .slice(1)
    .map(readSha256);
}

/** Hex-escapes every UTF-8 byte that could be syntax, which also survives a locale that is not UTF-8. */
export function formatDistinguishedName(commonName: string): string {
  return `CN=${encodeURIComponent(commonName).replaceAll('%', '\\')}`;
}

/** A name that has no CN attribute is returned whole. */
function parseCommonName(distinguishedName: string): string {
  const match = /(?:^|, | \+ )CN=(?:"((?:\\.|[^"\\])*)"|([^,+]*))/.exec(distinguishedName);
  if (!match) return distinguishedName;
  return (match[1] ?? match[2] ?? '').replace(/\\(.)/g, '$1').trim();
}

function parseUtcDate(text: string): Date {
  return parse(text.replace('UTC', 'Z'), 'EEE MMM dd HH:mm:ss X yyyy', new Date());
}

function readSha256(block: string): string {
  return readField(block, /^\s+SHA256: (\S+)$/m);
}

function readField(text: string, pattern: RegExp): string {
  const value = pattern.exec(text)?.[1];
  if (value === undefined) throw new Error(`The keytool output has no line that matches ${pattern.source}`);
  return value;
}
