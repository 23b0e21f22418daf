import { AutosavedDocument } from './AutosavedDocument';

function createDocumentFixture() {
  const writeValue = jest.fn((_value: string) => Promise.resolve());
  const document = new AutosavedDocument<string>('first', writeValue);
  return { document, writeValue, getState: () => document.store.getState() };
}

test('saves the previous value after an undo', async () => {
  const { document, writeValue } = createDocumentFixture();
  document.applyEdit(() => 'second');
  await document.saveChanges();

  document.undoEdit();
  await document.saveChanges();

  expect(writeValue).toHaveBeenLastCalledWith('first');
});

test('redoes an undone edit', () => {
  const { document, getState } = createDocumentFixture();
  document.applyEdit(() => 'second');
  document.undoEdit();

  document.redoEdit();

  expect(getState().value).toBe('second');
});

test('drops the redo steps after a new edit', () => {
  const { document, getState } = createDocumentFixture();
  document.applyEdit(() => 'second');
  document.undoEdit();

  document.applyEdit(() => 'third');

  expect(getState().redoStack).toEqual([]);
});

test('adds no undo step for an edit that changes nothing', () => {
  const { document, getState } = createDocumentFixture();

  document.applyEdit(() => 'first');

  expect(getState().undoStack).toEqual([]);
});

test('keeps the value and reports the failure when the save fails', async () => {
  const { document, writeValue, getState } = createDocumentFixture();
  writeValue.mockRejectedValue(new Error('database or disk is full'));

  document.applyEdit(() => 'second');
  await document.saveChanges();

  expect(getState()).toMatchObject({ value: 'second', hasSaveFailed: true });
});

test('clears the failure when a retry succeeds', async () => {
  const { document, writeValue, getState } = createDocumentFixture();
  writeValue.mockRejectedValueOnce(new Error('database or disk is full'));
  document.applyEdit(() => 'second');

  await document.saveChanges();

  expect(writeValue.mock.calls).toEqual([['second'], ['second']]);
  expect(getState().hasSaveFailed).toBe(false);
});
