import { Buffer } from 'buffer';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import type { TcpConnection } from '../network';
import { flushPromises } from './__fixtures__/createMockNativeModules';
import { loopbackSockets } from './loopbackSockets';

// The real library runs here, above a mock of its native module.
const nativeSockets = {
  listen: jest.fn<undefined, [number, { host: string; port: number }]>(),
  write: jest.fn<undefined, [number, string, number]>(),
  end: jest.fn(),
  destroy: jest.fn(),
  close: jest.fn(),
};
Object.assign(NativeModules.TcpSockets as object, nativeSockets);

jest.mock('react-native-tcp-socket', () => {
  const reactNative = jest.requireActual<{ NativeModules: Record<string, object> }>('react-native');
  reactNative.NativeModules.TcpSockets = { addListener: jest.fn(), removeListeners: jest.fn() };
  return jest.requireActual<object>('react-native-tcp-socket');
});

let socketId = 5000;

function beginListening() {
  jest.clearAllMocks();
  const options = {
    port: 0,
    onConnection: jest.fn<undefined, [number, TcpConnection]>(),
    onData: jest.fn(),
    onClose: jest.fn(),
  };
  const server = loopbackSockets.startServer(options);
  return { options, server, serverId: nativeSockets.listen.mock.lastCall?.[0] };
}

async function createConnectedFixture() {
  const { options, server, serverId } = beginListening();
  const address = { localAddress: '127.0.0.1', localPort: 40123 };
  DeviceEventEmitter.emit('listening', { id: serverId, connection: address });
  DeviceEventEmitter.emit('connection', { id: serverId, info: { id: ++socketId, connection: address } });
  const connection = options.onConnection.mock.lastCall?.[1];
  if (!connection) throw new Error('onConnection was not called');
  return { options, connection, server: await server };
}

test('binds only to 127.0.0.1', () => {
  beginListening();

  expect(nativeSockets.listen.mock.lastCall?.[1].host).toBe('127.0.0.1');
});

test('reports the port that the system selected', async () => {
  expect((await createConnectedFixture()).server.port).toBe(40123);
});

test('rejects with portInUse when the port is taken', async () => {
  const { server, serverId } = beginListening();

  DeviceEventEmitter.emit('error', {
    id: serverId,
    error: 'bind failed: EADDRINUSE (Address already in use)',
  });

  await expect(server).rejects.toMatchObject({ code: 'portInUse' });
});

test('delivers received bytes', async () => {
  const { options } = await createConnectedFixture();

  DeviceEventEmitter.emit('data', { id: socketId, data: Buffer.from('POST').toString('base64') });

  expect(options.onData).toHaveBeenCalledWith(1, Buffer.from('POST'));
});

test('closes a connection only after its last write', async () => {
  const { connection } = await createConnectedFixture();
  void connection.write(new Uint8Array([1, 2]));
  const closed = connection.close();
  await flushPromises();
  expect(nativeSockets.end).not.toHaveBeenCalled();

  DeviceEventEmitter.emit('written', { id: socketId, msgId: nativeSockets.write.mock.lastCall?.[2] });
  await closed;

  expect(nativeSockets.end).toHaveBeenCalledWith(socketId);
});

test('settles a pending write when the peer disconnects', async () => {
  const { connection } = await createConnectedFixture();
  const written = connection.write(new Uint8Array([1]));

  DeviceEventEmitter.emit('close', { id: socketId });

  await expect(written).resolves.toBeUndefined();
});

test('reports one close for an error that a close follows', async () => {
  const { options } = await createConnectedFixture();

  DeviceEventEmitter.emit('error', { id: socketId, error: 'Connection reset' });
  DeviceEventEmitter.emit('close', { id: socketId });

  expect(options.onClose.mock.calls).toEqual([[1]]);
});

test('drops open connections when the server closes', async () => {
  const { server } = await createConnectedFixture();

  await server.close();

  expect(nativeSockets.close).toHaveBeenCalledTimes(1);
  expect(nativeSockets.destroy).toHaveBeenCalledWith(socketId);
});
