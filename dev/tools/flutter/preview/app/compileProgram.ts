import type { SyntaxNode } from './parseDart';
import { CompileError, findFunctionBody, flattenNodes, joinNodes, parseDart, splitNodes } from './parseDart';

export interface WidgetNode {
  type: string;
  lineNumber: number;
  columnNumber: number;
  /** The parameter of the parent that holds this widget. */
  slot: string;
  /** Each argument as `joinNodes` text, by name or position. A method reference is replaced by its body. */
  args: Record<string, string>;
  children: WidgetNode[];
}

/** What the stand-in understands of lib/main.dart: constructor calls and integer fields. */
export interface Program {
  root: WidgetNode;
  initialState: Record<string, number>;
  seedColorName: string;
  /** `Class.field` for each final field of a class that has a const constructor. */
  constFields: string[];
}

interface DartClass {
  name: string;
  /** The widget that this class builds: `Home` for `_HomeState extends State<Home>`. */
  widgetType: string;
  members: SyntaxNode[];
}

interface Scope {
  classes: DartClass[];
  members: SyntaxNode[];
}

export const UNSUPPORTED_TYPE = 'Unsupported';
const WIDGET_SLOTS = ['home', 'appBar', 'title', 'body', 'floatingActionButton', 'child', 'children'];

function listClasses(nodes: SyntaxNode[]): DartClass[] {
  return nodes.flatMap((node, index) => {
    if (node.text !== 'class') return [];
    const declaration = nodes.slice(index + 1);
    const bodyIndex = declaration.findIndex(({ text }) => text === '{');
    const name = declaration[0]?.text ?? '';
    const widgetType = /State<(\w+)>/.exec(joinNodes(declaration.slice(0, bodyIndex)))?.[1] ?? name;
    return [{ name, widgetType, members: declaration[bodyIndex]?.children ?? [] }];
  });
}

function compileBuildMethod(type: string, scope: Scope): WidgetNode[] {
  return scope.classes
    .filter(({ widgetType }) => widgetType === type)
    .flatMap(({ members }) => {
      const lastStatement = splitNodes(findFunctionBody(members, 'build') ?? [], ';').at(-1) ?? [];
      // A class is left out of its own scope, so that a recursive widget ends.
      const classes = scope.classes.filter(({ widgetType }) => widgetType !== type);
      return compileWidgets(lastStatement, 'child', { classes, members });
    });
}

function compileWidgets(expression: SyntaxNode[], slot: string, scope: Scope): WidgetNode[] {
  const nodes = expression.filter(({ text }) => text !== 'const' && text !== 'return');
  const [first] = nodes;
  const last = nodes.at(-1);
  if (!first || !last || /^['"]/.test(first.text)) return [];
  if (last.text === '[')
    return splitNodes(last.children, ',').flatMap((item) => compileWidgets(item, slot, scope));

  const { text: type, lineNumber, columnNumber } = first;
  const widget: WidgetNode = { type, lineNumber, columnNumber, slot, args: {}, children: [] };
  if (!/^_?[A-Z]/.test(type) || last.text !== '(') return [{ ...widget, type: UNSUPPORTED_TYPE }];

  for (const [index, argument] of splitNodes(last.children, ',').entries()) {
    const isNamed = argument[1]?.text === ':';
    const name = isNamed ? joinNodes(argument.slice(0, 1)) : String(index);
    const value = isNamed ? argument.slice(2) : argument;
    if (WIDGET_SLOTS.includes(name)) widget.children.push(...compileWidgets(value, name, scope));
    else widget.args[name] = joinNodes(findFunctionBody(scope.members, joinNodes(value)) ?? value);
  }
  widget.children.push(...compileBuildMethod(type, scope));
  return [widget];
}

/** A name that is a call's whole first argument and occurs nowhere else cannot have a declaration. */
function assertNamesDefined(source: string, tokens: SyntaxNode[]): void {
  for (const [index, token] of tokens.entries()) {
    const [name, ...rest] = splitNodes(token.children, ',')[0] ?? [];
    if (tokens[index - 1]?.text !== 'Text' || !name || rest.length > 0) continue;
    if (/^[a-z_]/.test(name.text) && tokens.filter(({ text }) => text === name.text).length === 1) {
      throw new CompileError(source, name, `Undefined name '${name.text}'.`);
    }
  }
}

function listConstFields({ name, members }: DartClass): string[] {
  if (!joinNodes(members).includes(`const${name}(`)) return [];
  return splitNodes(members, ';')
    .filter((statement) => statement[0]?.text === 'final')
    .map((statement) => `${name}.${joinNodes(statement.slice(-1))}`);
}

/** Throws `CompileError`. */
export function compileProgram(source: string): Program {
  const nodes = parseDart(source);
  const tokens = flattenNodes(nodes);
  assertNamesDefined(source, tokens);

  const classes = listClasses(nodes);
  const runAppIndex = tokens.findIndex(({ text }) => text === 'runApp');
  const runAppArgument = runAppIndex === -1 ? [] : (tokens[runAppIndex + 1]?.children ?? []);
  const [root] = compileWidgets(runAppArgument, 'child', { classes, members: [] });
  if (!root) {
    const start = { text: ' ', lineNumber: 1, columnNumber: 1, children: [] };
    throw new CompileError(source, start, 'The stand-in preview needs a call to runApp.');
  }

  const code = joinNodes(nodes);
  const integerFields = [...code.matchAll(/int(\w+)=(\d+);/g)];
  return {
    root,
    initialState: Object.fromEntries(integerFields.map(([, name = '', value]) => [name, Number(value)])),
    seedColorName: /colorSchemeSeed:Colors\.(\w+)/.exec(code)?.[1] ?? 'deepPurple',
    constFields: classes.flatMap(listConstFields),
  };
}
