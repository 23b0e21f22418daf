import { createCodedError, createMockNativeModules } from './__fixtures__/createMockNativeModules';
import { createPreviewEngine } from './createPreviewEngine';

function createFixture() {
  const { engine } = createMockNativeModules();
  const options = { engineLibraryPath: '/libflutter.so', bundleDirectory: '/bundle', onCrash: jest.fn() };
  const emitCrash = (reason: string) => engine.addListener.mock.lastCall?.[1]({ reason });
  return { engine, options, emitCrash, previewEngine: createPreviewEngine(engine) };
}

test('starts the engine on the bundle and returns the VM service URI', async () => {
  const { engine, options, previewEngine } = createFixture();
  engine.startEngine.mockResolvedValue('http://127.0.0.1:40000/code=/');

  await expect(previewEngine.startEngine(options)).resolves.toBe('http://127.0.0.1:40000/code=/');
  expect(engine.startEngine).toHaveBeenCalledWith('/libflutter.so', '/bundle');
});

test('rejects with engineFailed when the start fails', async () => {
  const { engine, options, previewEngine } = createFixture();
  engine.startEngine.mockRejectedValue(createCodedError('unknown'));

  await expect(previewEngine.startEngine(options)).rejects.toMatchObject({ code: 'engineFailed' });
});

test('reports a crash of the running engine', async () => {
  const { options, emitCrash, previewEngine } = createFixture();
  await previewEngine.startEngine(options);

  emitCrash('SIGSEGV');

  expect(options.onCrash).toHaveBeenCalledWith('SIGSEGV');
});

test('reports no crash after a stop', async () => {
  const { options, emitCrash, previewEngine } = createFixture();
  await previewEngine.startEngine(options);
  await previewEngine.stopEngine();

  emitCrash('SIGKILL');

  expect(options.onCrash).not.toHaveBeenCalled();
});
