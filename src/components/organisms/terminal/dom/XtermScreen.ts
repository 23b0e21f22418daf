import { FitAddon } from '@xterm/addon-fit';
import { type ITerminalOptions, Terminal } from '@xterm/xterm';

import { enableTouchScrolling } from './enableTouchScrolling';

const SCROLLBACK_LINE_COUNT = 5000;
/** xterm draws no cursor until it has had focus or has switched screens, and this one never has focus. */
const SWITCH_SCREENS = '\x1b[?1047h\x1b[?1047l';
/** In screen reader mode xterm lays out every character in a live region, which a flood would stall. */
const FLOOD_WRITE_LENGTH = 2048;
const FLOOD_END_DELAY_MS = 1000;
/** A resize lays out every row again, so it waits until the keyboard or the command field has stopped moving. */
const RESIZE_DELAY_MS = 80;

interface Listeners {
  onResize: (columnCount: number, rowCount: number) => void;
  onReply: (text: string) => void;
}

/** An output-only xterm.js terminal that fills its container. */
export class XtermScreen {
  private readonly terminal = new Terminal({
    fontFamily: 'JetBrainsMono_400Regular, monospace',
    lineHeight: 1.15,
    scrollback: SCROLLBACK_LINE_COUNT,
    minimumContrastRatio: 4.5,
    // Without a handler, a hyperlink in a program's output would navigate the WebView.
    linkHandler: { activate: () => undefined },
  });
  private readonly fitAddon = new FitAddon();
  private readonly resizeObserver = new ResizeObserver(() => this.scheduleFit());
  private readonly disableTouchScrolling: () => void;
  private isScreenReaderEnabled = false;
  private floodTimer: ReturnType<typeof setTimeout> | undefined;
  private resizeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly container: HTMLElement,
    listeners: Listeners,
  ) {
    const { terminal } = this;
    // Chromium narrows adjacent CJK punctuation, which makes xterm mismeasure it and overflow the row.
    container.style.setProperty('text-spacing-trim', 'space-all');
    terminal.loadAddon(this.fitAddon);
    terminal.open(container);
    if (terminal.textarea) terminal.textarea.disabled = true;
    terminal.onResize(({ cols, rows }) => listeners.onResize(cols, rows));
    terminal.onData(listeners.onReply);
    terminal.write(SWITCH_SCREENS);
    this.resizeObserver.observe(container);
    this.disableTouchScrolling = enableTouchScrolling(container, terminal);
  }

  setOptions(options: ITerminalOptions): void {
    this.terminal.options = options;
    this.isScreenReaderEnabled = options.screenReaderMode === true;
    // xterm.css paints the area below the last row black.
    const viewport = this.container.querySelector<HTMLElement>('.xterm-viewport');
    viewport?.style.setProperty('background-color', 'transparent');
    this.fitToContainer();
  }

  write(text: string, onWritten: (isApplicationCursorMode: boolean) => unknown): void {
    if (text.length > FLOOD_WRITE_LENGTH) this.suspendScreenReaderMode();
    this.terminal.write(text, () => void onWritten(this.terminal.modes.applicationCursorKeysMode));
  }

  scrollToBottom(): void {
    this.terminal.scrollToBottom();
  }

  readText(): string {
    this.terminal.selectAll();
    const text = this.terminal.getSelection().trimEnd();
    this.terminal.clearSelection();
    return text;
  }

  dispose(): void {
    clearTimeout(this.floodTimer);
    clearTimeout(this.resizeTimer);
    this.disableTouchScrolling();
    this.resizeObserver.disconnect();
    this.terminal.dispose();
  }

  private suspendScreenReaderMode(): void {
    const { options } = this.terminal;
    options.screenReaderMode = false;
    clearTimeout(this.floodTimer);
    this.floodTimer = setTimeout(
      () => (options.screenReaderMode = this.isScreenReaderEnabled),
      FLOOD_END_DELAY_MS,
    );
  }

  private scheduleFit(): void {
    clearTimeout(this.resizeTimer);
    this.resizeTimer = setTimeout(() => this.fitToContainer(), RESIZE_DELAY_MS);
  }

  /** A hidden pane has no size, and fitting to it would reflow the output to two columns. */
  private fitToContainer(): void {
    if (this.container.clientWidth > 0 && this.container.clientHeight > 0) this.fitAddon.fit();
  }
}
