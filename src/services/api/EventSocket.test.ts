import { createSyncedClient } from '../../../test/SyncClient';

async function connectSocket() {
  const { client, phone, server } = await createSyncedClient();
  const { eventSocket } = client.services;
  await eventSocket.openConnection();
  return { eventSocket, sockets: phone.sockets, server };
}

it('sends the access token as its first message', async () => {
  const { sockets, server } = await connectSocket();

  sockets[0].onopen();

  expect(sockets[0].sentMessages).toEqual([
    { accessToken: server.sessions[0].accessToken },
  ]);
});

it('reconnects after the server closes it', async () => {
  const { sockets } = await connectSocket();

  sockets[0].close();
  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(2);
});

it('replaces a connection whose heartbeat has stopped', async () => {
  const { sockets } = await connectSocket();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

it('keeps a connection whose heartbeat arrives', async () => {
  const { sockets } = await connectSocket();
  await jest.advanceTimersByTimeAsync(50_000);

  sockets[0].receiveEvent('heartbeat');
  await jest.advanceTimersByTimeAsync(50_000);

  expect(sockets).toHaveLength(1);
});

it('stays closed after a disconnection during a connection attempt', async () => {
  const { eventSocket, sockets } = await connectSocket();

  eventSocket.openConnection();
  eventSocket.closeConnection();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets).toMatchObject([{ isClosed: true }]);
});
