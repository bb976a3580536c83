import type { IncomingMessage } from 'node:http';
import type { Batch, Loans } from '@video-stamp/engine/client';
import { ProblemError } from '@video-stamp/model';
import { disk } from '../files/disk';
import type { Reply, Routes } from './host';

/** `buffer` from `node:stream/consumers` would copy it into a blob and out again. */
const bodyOf = async (request: IncomingMessage): Promise<Buffer> =>
  Buffer.concat((await request.toArray()) as Buffer[]);

async function readRange(uri: string, range = ''): Promise<Reply> {
  const [, first, last] = /^bytes=(\d+)-(\d+)$/.exec(range) ?? [];
  if (!first || !last) throw new Error(`Not a range of bytes: ${range}`);
  const start = Number(first);
  const { bytes: body, giveBack } = await disk.read(uri, start, Number(last) - start + 1);
  return {
    body,
    onSent: giveBack,
    status: 206,
    headers: { 'content-range': `bytes ${start}-${start + body.length - 1}/*` },
  };
}

/** The other end of the engine's `httpIo`. It serves only the files that are on loan. */
export const fileRoutes =
  (loans: Loans): Routes =>
  async (path, query, request) => {
    const uri = query.get('uri') ?? '';
    const change = (run: () => Promise<void>): Promise<Reply> => loans.write(uri, run).then(() => ({}));
    if (path.startsWith('assets/')) return { body: await disk.asset(path) };
    switch (`${request.method} ${path}`) {
      case 'GET size': {
        loans.checkRead(uri);
        const size = await disk.size(uri);
        if (size === null) throw new ProblemError('source-missing');
        return { body: String(size) };
      }
      case 'GET read':
        loans.checkRead(uri);
        return readRange(uri, request.headers.range);
      case 'POST create':
        return change(() => disk.create(uri));
      case 'POST write': {
        const bytes = await bodyOf(request);
        return change(() => disk.write(uri, Number(query.get('position')), bytes));
      }
      case 'POST appendFrom': {
        const source = query.get('source') ?? '';
        loans.checkRead(source);
        const body = await bodyOf(request);
        const listEnd = body.indexOf('\n');
        const pieces = JSON.parse(body.toString('utf8', 0, listEnd)) as Batch['pieces'];
        return change(() => disk.appendFrom(uri, source, pieces, body.subarray(listEnd + 1)));
      }
      case 'POST remove':
        return change(() => disk.remove(uri));
      default:
        return undefined;
    }
  };
