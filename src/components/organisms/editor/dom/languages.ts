import { json } from '@codemirror/lang-json';
import { markdownLanguage } from '@codemirror/lang-markdown';
import { xml } from '@codemirror/lang-xml';
import { yaml } from '@codemirror/lang-yaml';
import { foldService, StreamLanguage, type StreamParser } from '@codemirror/language';
import { dart, java, kotlin } from '@codemirror/legacy-modes/mode/clike';
import { groovy } from '@codemirror/legacy-modes/mode/groovy';
import { properties } from '@codemirror/legacy-modes/mode/properties';
import type { EditorState, Extension } from '@codemirror/state';

const languagesByExtension: Partial<Record<string, Extension>> = {
  arb: json(),
  dart: defineStreamLanguage(dart),
  gradle: defineStreamLanguage(groovy),
  html: xml(),
  java: defineStreamLanguage(java),
  json: json(),
  kt: defineStreamLanguage(kotlin),
  kts: defineStreamLanguage(kotlin),
  lock: yaml(),
  md: markdownLanguage,
  properties: StreamLanguage.define(properties),
  svg: xml(),
  xml: xml(),
  yaml: yaml(),
  yml: yaml(),
};

export function getLanguage(fileName: string): Extension {
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
  return (Object.hasOwn(languagesByExtension, extension) && languagesByExtension[extension]) || [];
}

/** A stream parser builds no syntax tree to fold, so these languages fold by indentation. */
function defineStreamLanguage(parser: StreamParser<unknown>): Extension {
  return [StreamLanguage.define(parser), foldService.of(findIndentedBlock)];
}

function findIndentedBlock({ doc }: EditorState, lineStart: number) {
  const firstLine = doc.lineAt(lineStart);
  const indentation = firstLine.text.search(/\S/);
  if (indentation === -1 || firstLine.number === doc.lines) return null;

  let lineEnd = firstLine.to;
  let blockEnd = firstLine.to;
  for (const lineText of doc.iterLines(firstLine.number + 1)) {
    lineEnd += lineText.length + 1;
    const lineIndentation = lineText.search(/\S/);
    if (lineIndentation > indentation) blockEnd = lineEnd;
    else if (lineIndentation !== -1) break;
  }
  return blockEnd > firstLine.to ? { from: firstLine.to, to: blockEnd } : null;
}
