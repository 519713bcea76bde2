import { once } from 'node:events';
import net from 'node:net';

import { PAPER_QUERY, sendToPrinter } from '@bahi/core/printing';

import { portOver } from './link';
import { openNetworkLink } from './network';

const HAS_PAPER = 0x12;
const OUT_OF_PAPER = 0x72;
const JOB = Uint8Array.from({ length: 50_000 }, (_, index) => index % 256);

let server;
afterEach(() => server.close());

/** A printer on loopback, reached through Node's sockets in place of the phone's. */
async function printerThat(answerQuery) {
  server = net.createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = { host: '127.0.0.1', port: server.address().port };

  const received = once(server, 'connection').then(async ([socket]) => {
    const chunks = [];
    socket.on('data', (chunk) => chunks.push([...chunk]));
    socket.once('data', () => answerQuery(socket));
    await once(socket, 'close');
    return chunks.flat();
  });
  return { received, port: portOver((onReply) => openNetworkLink(net, address, onReply)) };
}

test('a job arrives whole after the paper query, and the connection is closed', async () => {
  const { port, received } = await printerThat((socket) => socket.write(Uint8Array.of(HAS_PAPER)));

  await sendToPrinter(port, JOB);

  expect(await received).toEqual([...PAPER_QUERY, ...JOB]);
});

test('a printer that never answers the query still prints', async () => {
  const { port, received } = await printerThat(() => {});

  await sendToPrinter(port, JOB);

  expect(await received).toHaveLength(PAPER_QUERY.length + JOB.length);
});

test('a printer with no paper is sent nothing', async () => {
  const { port, received } = await printerThat((socket) =>
    socket.write(Uint8Array.of(OUT_OF_PAPER)),
  );

  await expect(sendToPrinter(port, JOB)).rejects.toThrow('printing.outOfPaper');
  expect(await received).toEqual([...PAPER_QUERY]);
});

test('a printer that hangs up is unreachable', async () => {
  const { port } = await printerThat((socket) => socket.destroy());

  await expect(sendToPrinter(port, JOB)).rejects.toThrow('printing.unreachable');
});

test('a printer that has been switched off is unreachable', async () => {
  const { port } = await printerThat(() => {});
  await once(server.close(), 'close');

  await expect(sendToPrinter(port, JOB)).rejects.toThrow('printing.unreachable');
});
