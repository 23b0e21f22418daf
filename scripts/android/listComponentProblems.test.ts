import { flutterEngineHash } from '../../src/platform/payloadLayout';
import { listComponentProblems } from './listComponentProblems';

const debugEngine = {
  id: 'debugEngine',
  name: 'Debug engine',
  kind: 'archive',
  version: flutterEngineHash,
  url: 'https://example.com/engine.jar',
  lock: { sizeBytes: 1, unpackedBytes: 2, sha256: '0'.repeat(64) },
};

test('accepts a locked component', () => {
  expect(listComponentProblems([debugEngine])).toEqual([]);
});

test('names an unlocked component', () => {
  expect(listComponentProblems([{ ...debugEngine, lock: null }])).toEqual([
    expect.stringContaining('debugEngine is not locked'),
  ]);
});

test('names a component that is for another engine', () => {
  expect(listComponentProblems([{ ...debugEngine, version: 'abc123' }])).toEqual([
    expect.stringContaining('debugEngine is for engine abc123'),
  ]);
});
