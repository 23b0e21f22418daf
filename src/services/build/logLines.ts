export type LogLevel = 'error' | 'warning' | 'info';

interface SourceReference {
  /** As the tool printed it: absolute, or relative to the app directory. */
  path: string;
  lineNumber: number;
  /** The span of the reference in its line. */
  startIndex: number;
  endIndex: number;
}

const ERROR_PATTERN =
  /^\s*(?:e: |(?:Error|ERROR|FAILURE)\b|BUILD FAILED|Exception in thread)|: [Ee]rror: |version solving failed/;
const WARNING_PATTERN = /^\s*(?:w: |(?:Warning|WARNING|warning)\b)|: [Ww]arning: /;

// A path with spaces is unambiguous only where it starts the line; Kotlin prints percent-encoded URIs.
const SOURCE_PATTERNS = [
  /'([^']+\.(?:gradle|kts))' line: (\d+)/,
  /(file:\/\/\S+?\.(?:dart|kts?|java|xml|gradle)):(\d+)(?::\d+)?/,
  /(?:^\s*(?:ERROR: ?)?)((?:lib|test|\.\.|)\/[^:]+\.(?:dart|java|xml)):(\d+)(?::\d+)?/,
  /(?:^|[\s(])((?:\/|lib\/|test\/|android\/)[^\s:]+\.(?:dart|kts?|java|xml|gradle)):(\d+)(?::\d+)?/,
];

export function getLogLevel(line: string): LogLevel {
  if (ERROR_PATTERN.test(line)) return 'error';
  return WARNING_PATTERN.test(line) ? 'warning' : 'info';
}

/** The first `file:line` in one line of Dart, Kotlin, javac, AAPT or Gradle output. */
export function findSourceReference(line: string): SourceReference | null {
  for (const pattern of SOURCE_PATTERNS) {
    const match = pattern.exec(line);
    if (!match) continue;
    const [text, printedPath = '', lineNumber] = match;
    return {
      path: printedPath.startsWith('file://') ? decodeFileUri(printedPath) : printedPath,
      lineNumber: Number(lineNumber),
      startIndex: match.index + text.indexOf(printedPath),
      endIndex: match.index + text.length,
    };
  }
  return null;
}

function decodeFileUri(uri: string): string {
  return uri.slice('file://'.length).replace(/(?:%[0-9A-F]{2})+/gi, (escapes) => {
    const bytes = escapes
      .split('%')
      .slice(1)
      .map((hex) => parseInt(hex, 16));
    return new TextDecoder().decode(new Uint8Array(bytes));
  });
}
