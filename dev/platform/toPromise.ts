/** Runs a synchronous operation so that a throw becomes a rejection. */
export function toPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}
