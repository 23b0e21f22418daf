import { renderAsync } from '@resvg/resvg-js';

import type { Program } from './compileProgram';
import { UNSUPPORTED_TYPE } from './compileProgram';
import type { Size, WidgetBox } from './layoutWidgets';
import { evaluateString, layoutWidgets } from './layoutWidgets';
import { renderSvg } from './renderSvg';

const STATEMENT_PATTERN =
  /(?<field>\w+)(?<operator>\+\+|--|\+=\d+)|[pP]rint\((?<printed>'[^']*')|throw(?<errorType>\w+)\((?<thrown>'[^']*')|(?<exit>exit\()/g;

/** The running app: a program, its integer state, and the extensions of assets/bundled/preview/main.dart. */
export class StandInApp {
  viewSize: Size = { width: 400, height: 600 };
  private state: Record<string, number>;
  private readonly output: { id: number; level: 'log' | 'error'; text: string }[] = [];

  constructor(
    private program: Program,
    private readonly onExit: () => void,
  ) {
    this.state = { ...program.initialState };
  }

  /** Returns the reason when the VM would reject the reload, and otherwise null. */
  loadProgram(program: Program, keepsState: boolean): string | null {
    const removedField = this.program.constFields.find((field) => !program.constFields.includes(field));
    if (keepsState && removedField) return `Const class cannot remove fields: ${removedField}`;
    this.program = program;
    this.state = { ...program.initialState, ...(keepsState ? this.state : {}) };
    return null;
  }

  render(): string {
    return renderSvg(this.layout(), this.viewSize, this.program.seedColorName);
  }

  async callExtension(name: string, params: Record<string, string>): Promise<object> {
    switch (name) {
      case 'ext.pipit.readOutput':
        return { entries: this.output.slice(Number(params.afterId)) };
      case 'ext.pipit.getWidgetBounds':
        return { ...this.viewSize, widgets: this.listWidgets() };
      case 'ext.pipit.injectTap':
        this.tap(Number(params.x), Number(params.y));
        return {};
      case 'ext.pipit.captureScreenshot': {
        const image = await renderAsync(this.render(), { fitTo: { mode: 'zoom', value: 2 } });
        return { ...this.viewSize, pngBase64: image.asPng().toString('base64') };
      }
      default:
        throw new Error(`method not available: ${name}`);
    }
  }

  tap(x: number, y: number): void {
    const button = this.layout().findLast(
      ({ widget, bounds }) =>
        widget.args.onPressed !== undefined &&
        x >= bounds.x &&
        x <= bounds.x + bounds.width &&
        y >= bounds.y &&
        y <= bounds.y + bounds.height,
    );
    if (button) this.runHandler(button);
  }

  private runHandler({ widget }: WidgetBox): void {
    for (const { groups = {} } of (widget.args.onPressed ?? '').matchAll(STATEMENT_PATTERN)) {
      const { field, operator, printed, errorType, thrown, exit } = groups;
      if (exit) this.onExit();
      if (field && operator) {
        const step = { '++': 1, '--': -1 }[operator] ?? Number(operator.slice(2));
        this.state[field] = (this.state[field] ?? 0) + step;
      }
      if (printed) this.recordOutput('log', evaluateString(printed, this.state));
      if (thrown) {
        const text = [
          '══╡ EXCEPTION CAUGHT BY GESTURE ╞════════════════════════════════',
          `The following ${errorType ?? ''} was thrown while handling a gesture:`,
          evaluateString(thrown, this.state),
          '',
          'When the exception was thrown, this was the stack:',
          `#0      onPressed (lib/main.dart:${widget.lineNumber}:${widget.columnNumber})`,
        ].join('\n');
        this.recordOutput('error', text);
        return;
      }
    }
  }

  private recordOutput(level: 'log' | 'error', text: string): void {
    this.output.push({ id: this.output.length + 1, level, text });
  }

  private layout(): WidgetBox[] {
    return layoutWidgets(this.program.root, this.viewSize, this.state);
  }

  private listWidgets(): object[] {
    return this.layout()
      .filter(({ widget }) => widget.type !== UNSUPPORTED_TYPE)
      .map(({ id, parentId, text, bounds, widget: { type, lineNumber, columnNumber } }) => {
        const location = { path: 'lib/main.dart', lineNumber, columnNumber };
        return { id, parentId, type, text, bounds, location };
      });
  }
}
