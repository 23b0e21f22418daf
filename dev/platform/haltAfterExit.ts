import { types } from 'node:util';

/**
 * Wraps adapters so that they stop answering once `appExit` aborts. A killed process runs no more code,
 * but services under test live on in Node, and must not reach their error handlers or touch the device.
 */
export function haltAfterExit<Adapters>(adapters: Adapters, appExit: AbortSignal): Adapters {
  const neverSettled = () => new Promise<never>(() => undefined);

  function wrapValue(value: unknown): unknown {
    if (typeof value === 'function') return wrapFunction(value as (...args: unknown[]) => unknown);
    if (types.isPromise(value)) return wrapPromise(value);
    if (!isPlainObject(value)) return value;
    return Object.fromEntries(Object.entries(value).map(([key, member]) => [key, wrapValue(member)]));
  }

  function wrapFunction(operation: (...args: unknown[]) => unknown) {
    return (...args: unknown[]) => (appExit.aborted ? neverSettled() : wrapValue(operation(...args)));
  }

  function wrapPromise(promise: Promise<unknown>) {
    return promise.then(wrapValue).finally(() => (appExit.aborted ? neverSettled() : undefined));
  }

  return wrapValue(adapters) as Adapters;
}

function isPlainObject(value: unknown): value is object {
  return Object.prototype.toString.call(value) === '[object Object]';
}
