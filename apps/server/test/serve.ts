import { buildTestServer } from './server';
import { prepareFolder } from '../src/storage/storage';

// The real server for tests that cannot load it in their own process. It prints its URL, and keeps
// its data in memory unless given a folder:  node --import tsx test/serve.ts [FOLDER]

const folder = process.argv[2];
const server = await buildTestServer({ files: folder ? prepareFolder(folder) : undefined });

server.app.get<{ Querystring: { phone: string } }>('/test/code', async (request) => ({
  code: server.codeFor(request.query.phone),
}));

console.log(await server.listen());
