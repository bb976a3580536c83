import type { HostFiles } from './hostFiles';
import type { Loans } from './loans';
import type { Handlers } from './peer';
import { CHUNK_CHARS, type FileCalls } from './protocol';

/** The app's answers to the page. Base64 only passes through: Hermes is far too slow to look inside it. */
export function fileHandlers(files: HostFiles, loans: Loans): Handlers<FileCalls> {
  const assetsInTransit = new Map<string, string>();
  return {
    async size({ uri }) {
      loans.checkRead(uri);
      return files.size(uri);
    },
    async read({ uri, position, length }) {
      loans.checkRead(uri);
      return { base64: await files.read(uri, position, length) };
    },
    create: ({ uri }) => loans.write(uri, () => files.create(uri)),
    append: ({ uri, base64 }) => loans.write(uri, () => files.append(uri, base64)),
    async appendFrom({ uri, source, ...batch }) {
      loans.checkRead(source);
      return loans.write(uri, () => files.appendFrom(uri, source, batch));
    },
    patch: ({ uri, position, base64 }) => loans.write(uri, () => files.patch(uri, position, base64)),
    remove: ({ uri }) => loans.write(uri, () => files.remove(uri)),
    async asset({ name, chunk }) {
      const whole = assetsInTransit.get(name) ?? (await files.asset(name));
      const chunks = Math.ceil(whole.length / CHUNK_CHARS);
      if (chunk + 1 < chunks) assetsInTransit.set(name, whole);
      else assetsInTransit.delete(name);
      return { base64: whole.slice(chunk * CHUNK_CHARS, (chunk + 1) * CHUNK_CHARS), chunks };
    },
  };
}
