import { ProblemError, type Problem } from '@video-stamp/model';
import type { Io } from '../../context';
import { toBatch } from './batch';
import { fetchAsset } from './fetchAsset';

/** The files of the command line's server. `baseUrl` ends in a slash, and a refusal's body is a `Problem`. */
export function httpIo(baseUrl: string): Io {
  async function ask(action: string, query: Record<string, string>, init?: RequestInit): Promise<Response> {
    const response = await fetch(`${baseUrl}${action}?${new URLSearchParams(query)}`, { cache: 'no-store', ...init });
    if (response.ok) return response;
    const { code, values } = (await response.json()) as Problem;
    throw new ProblemError(code, values);
  }

  return {
    async open(uri) {
      return {
        size: (await (await ask('size', { uri })).json()) as number,
        async read(start, end) {
          if (end <= start) return new Uint8Array();
          const response = await ask('read', { uri }, { headers: { range: `bytes=${start}-${end - 1}` } });
          const bytes = new Uint8Array(await response.arrayBuffer());
          if (bytes.length < end - start) throw new ProblemError('damaged-file');
          return bytes;
        },
      };
    },
    async create(uri) {
      await ask('create', { uri }, { method: 'POST' });
      // Given anything but a blob, `fetch` holds up the worker while it passes the body on.
      return {
        async write(position, bytes) {
          await ask('write', { uri, position: String(position) }, { method: 'POST', body: new Blob([bytes]) });
        },
        async appendFrom(source, parts) {
          const { pieces, own } = toBatch(parts);
          const body = new Blob([JSON.stringify(pieces), '\n', own]);
          await ask('appendFrom', { uri, source }, { method: 'POST', body });
        },
        close: () => Promise.resolve(),
      };
    },
    async remove(uri) {
      await ask('remove', { uri }, { method: 'POST' });
    },
    asset: (name) => fetchAsset(`${baseUrl}assets`, name),
  };
}
