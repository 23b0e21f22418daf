import type { Diagnostic, WorkspaceEdit } from 'vscode-languageserver-types';

import type { ProcessHandle } from '@/platform/toolchain';
import { fromFileUri, toFileUri } from '@/utils/fileUri';

import { EditorError } from '../editor/EditorError';
import type { ProcessRunner } from '../process/ProcessRunner';
import { JsonRpcConnection } from './JsonRpcConnection';

const MAX_STDERR_LENGTH = 2000;

const CLIENT_CAPABILITIES = {
  workspace: { configuration: true, applyEdit: true },
  textDocument: {
    publishDiagnostics: {},
    completion: { completionItem: { snippetSupport: true } },
    codeAction: {
      codeActionLiteralSupport: { codeActionKind: { valueSet: ['quickfix', 'refactor', 'source'] } },
    },
  },
};

// With the default budget of 100 ms, the first completion on a slow device misses the unimported libraries.
const INITIALIZATION_OPTIONS = { suggestFromUnimportedLibraries: true, completionBudgetMilliseconds: 1000 };

const DART_CONFIGURATION = { maxCompletionItems: 100, completeFunctionCalls: true, enableSnippets: true };

interface ServerListener {
  onDiagnostics: (path: string, diagnostics: Diagnostic[]) => void;
  onAnalyzingChange: (isAnalyzing: boolean) => void;
  onApplyEdit: (edit: WorkspaceEdit) => Promise<void>;
  /** Not called after `stopServer`. */
  onCrash: (detail: string) => void;
}

/** One `dart language-server` process. */
export class LanguageServer {
  readonly connection: JsonRpcConnection;
  private readonly handle: Promise<ProcessHandle>;
  private stderrTail = '';
  private isStopping = false;

  constructor(
    processes: ProcessRunner,
    private readonly rootDirectory: string,
    private readonly listener: ServerListener,
  ) {
    this.connection = new JsonRpcConnection(
      async (text) => (await this.handle).writeStdin(text),
      (method, params) => this.handleCall(method, params),
    );
    this.handle = processes.startProcess({
      tool: 'dart',
      args: ['language-server', '--protocol=lsp', '--client-id=pipit'],
      workingDirectory: rootDirectory,
      onOutput: (stream, text) => {
        if (stream === 'stdout') this.connection.receiveText(text);
        else this.stderrTail = (this.stderrTail + text).slice(-MAX_STDERR_LENGTH);
      },
    });
    this.handle
      .then((handle) => handle.waitForExit())
      .then(
        (exitCode) => this.handleExit(this.stderrTail.trim() || `Exit code ${exitCode}`),
        (error: unknown) => this.handleExit(String(error)),
      );
  }

  async initialize(): Promise<void> {
    await this.connection.sendRequest('initialize', {
      processId: null,
      rootUri: toFileUri(this.rootDirectory),
      capabilities: CLIENT_CAPABILITIES,
      initializationOptions: INITIALIZATION_OPTIONS,
    });
    this.connection.sendNotification('initialized', {});
  }

  /** The server keeps no state that a graceful shutdown would save. */
  async stopServer(): Promise<void> {
    this.isStopping = true;
    this.connection.close(new EditorError('analysisNotRunning', 'The language server was stopped'));
    const [startResult] = await Promise.allSettled([this.handle]);
    if (startResult.status === 'fulfilled') await startResult.value.killProcessGroup();
  }

  private handleExit(detail: string): void {
    this.connection.close(new EditorError('analysisNotRunning', `The language server exited: ${detail}`));
    if (!this.isStopping) this.listener.onCrash(detail);
  }

  private handleCall(method: string, params: unknown): unknown {
    switch (method) {
      case 'workspace/configuration':
        return (params as { items: unknown[] }).items.map(() => DART_CONFIGURATION);
      case 'workspace/applyEdit':
        return this.listener
          .onApplyEdit((params as { edit: WorkspaceEdit }).edit)
          .then(() => ({ applied: true }));
      case 'textDocument/publishDiagnostics': {
        const { uri, diagnostics } = params as { uri: string; diagnostics: Diagnostic[] };
        this.listener.onDiagnostics(fromFileUri(uri), diagnostics);
        return null;
      }
      case '$/analyzerStatus':
        this.listener.onAnalyzingChange((params as { isAnalyzing: boolean }).isAnalyzing);
        return null;
      default:
        return null;
    }
  }
}
