// The Language Server Protocol counts Content-Length in UTF-8 bytes, while process output arrives as text.

const HEADER_END = '\r\n\r\n';
const CONTENT_LENGTH = /Content-Length: (\d+)/i;

export function frameMessage(body: string): string {
  let byteCount = 0;
  for (let index = 0; index < body.length; index++) byteCount += getUtf8Length(body.charCodeAt(index));
  return `Content-Length: ${byteCount}${HEADER_END}${body}`;
}

/** Splits a stream of text into message bodies. Text before a header, such as a banner, is skipped. */
export class MessageReader {
  private header = '';
  private body = '';
  private missingByteCount = 0;

  readMessages(chunk: string): string[] {
    const bodies: string[] = [];
    let rest = chunk;
    while (rest !== '') {
      const isInBody = this.missingByteCount > 0;
      rest = isInBody ? this.consumeBody(rest) : this.consumeHeader(rest);
      if (isInBody && this.missingByteCount <= 0) bodies.push(this.body);
    }
    return bodies;
  }

  private consumeHeader(chunk: string): string {
    const text = this.header + chunk;
    const endIndex = text.indexOf(HEADER_END);
    this.header = endIndex === -1 ? text : '';
    if (endIndex === -1) return '';
    this.missingByteCount = Number(CONTENT_LENGTH.exec(text.slice(0, endIndex))?.[1] ?? 0);
    this.body = '';
    return text.slice(endIndex + HEADER_END.length);
  }

  private consumeBody(chunk: string): string {
    let index = 0;
    while (index < chunk.length && this.missingByteCount > 0) {
      this.missingByteCount -= getUtf8Length(chunk.charCodeAt(index++));
    }
    this.body += chunk.slice(0, index);
    return chunk.slice(index);
  }
}

function getUtf8Length(codeUnit: number): number {
  if (codeUnit < 0x80) return 1;
  // A surrogate is half of a four-byte character.
  const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
  return codeUnit < 0x800 || isSurrogate ? 2 : 3;
}
