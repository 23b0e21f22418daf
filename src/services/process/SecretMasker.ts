import { escapeRegExp } from '@/utils/escapeRegExp';

const MASK = '****';

/** Replaces secrets with `****` in one stream of text, even when a secret is split across chunks. */
export class SecretMasker {
  private readonly secrets: string[];
  private pendingText = '';

  constructor(secrets: string[]) {
    // Longest first, so that a secret which contains another is masked whole.
    this.secrets = secrets.filter((secret) => secret !== '').sort((a, b) => b.length - a.length);
  }

  /** Returns the text that is safe to show. An ending that could begin a secret waits for the next chunk. */
  maskChunk(chunk: string): string {
    if (this.secrets.length === 0) return chunk;
    const text = this.pendingText + chunk;
    let maskedText = '';
    let cursor = 0;
    let pendingIndex = this.findIncompleteSecret(text, cursor);
    for (const match of text.matchAll(this.createPattern())) {
      if (match.index >= pendingIndex) break;
      maskedText += text.slice(cursor, match.index) + MASK;
      cursor = match.index + match[0].length;
      if (cursor > pendingIndex) pendingIndex = this.findIncompleteSecret(text, cursor);
    }
    this.pendingText = text.slice(pendingIndex);
    return maskedText + text.slice(cursor, pendingIndex);
  }

  /** Returns the text that is still waiting, at the end of the stream. */
  flush(): string {
    const text = this.pendingText;
    this.pendingText = '';
    return text === '' ? text : text.replace(this.createPattern(), MASK);
  }

  private createPattern(): RegExp {
    return new RegExp(this.secrets.map(escapeRegExp).join('|'), 'g');
  }

  /** The first index from which the rest of `text` is the beginning of a secret, or `text.length`. */
  private findIncompleteSecret(text: string, startIndex: number): number {
    const longestLength = this.secrets[0]?.length ?? 0;
    for (let index = Math.max(startIndex, text.length - longestLength + 1); index < text.length; index++) {
      const ending = text.slice(index);
      if (this.secrets.some((secret) => secret !== ending && secret.startsWith(ending))) return index;
    }
    return text.length;
  }
}

export function maskSecrets(text: string, secrets: string[]): string {
  const masker = new SecretMasker(secrets);
  return masker.maskChunk(text) + masker.flush();
}
