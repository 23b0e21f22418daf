/** A tool call's failure. The agent reads `message`, so it says what to do next. */
export class ToolError extends Error {
  override readonly name = 'ToolError';
}

/** The call broke a safety rule, and nothing was done. */
export class ToolRefusal extends ToolError {}
