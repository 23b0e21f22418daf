import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';

const MAX_UNDO_COUNT = 100;

interface History<Value> {
  value: Value;
  undoStack: Value[];
  redoStack: Value[];
}

interface DocumentState<Value> extends History<Value> {
  /** The value stays in memory until a later save succeeds. */
  hasSaveFailed: boolean;
}

/** An immutable value with undo and redo, which is saved after every change. */
export class AutosavedDocument<Value> {
  readonly store: StoreApi<DocumentState<Value>>;
  private readonly saveMutex = new Mutex();
  private savedValue: Value;

  constructor(
    value: Value,
    private readonly writeValue: (value: Value) => Promise<void>,
  ) {
    this.savedValue = value;
    this.store = createStore<DocumentState<Value>>(() => ({
      value,
      undoStack: [],
      redoStack: [],
      hasSaveFailed: false,
    }));
  }

  /** A result that equals the current value adds no undo step. */
  applyEdit(edit: (value: Value) => Value): void {
    const { value, undoStack } = this.store.getState();
    const newValue = edit(value);
    if (dequal(newValue, value)) return;
    this.setHistory({
      value: newValue,
      undoStack: [value, ...undoStack].slice(0, MAX_UNDO_COUNT),
      redoStack: [],
    });
  }

  undoEdit(): void {
    const { value, undoStack, redoStack } = this.store.getState();
    const [previousValue, ...olderValues] = undoStack;
    if (previousValue === undefined) return;
    this.setHistory({ value: previousValue, undoStack: olderValues, redoStack: [value, ...redoStack] });
  }

  redoEdit(): void {
    const { value, undoStack, redoStack } = this.store.getState();
    const [nextValue, ...newerValues] = redoStack;
    if (nextValue === undefined) return;
    this.setHistory({ value: nextValue, undoStack: [value, ...undoStack], redoStack: newerValues });
  }

  /** Resolves once the current value is stored, or `hasSaveFailed` is set. */
  saveChanges(): Promise<void> {
    return this.saveMutex.runExclusive(async () => {
      const { value } = this.store.getState();
      try {
        if (value !== this.savedValue) await this.writeValue(value);
        this.savedValue = value;
        this.store.setState({ hasSaveFailed: false });
      } catch {
        this.store.setState({ hasSaveFailed: true });
      }
    });
  }

  private setHistory(history: History<Value>): void {
    this.store.setState(history);
    void this.saveChanges();
  }
}
