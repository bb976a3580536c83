import { expect, test } from 'vitest';
import { folderOpener } from './folderOpener';

function fileSystem() {
  const [folders, asked] = [new Set(['']), []];
  const handleOf = (path) => ({
    path,
    async getDirectoryHandle(name, options) {
      const inner = `${path}/${name}`;
      asked.push(inner);
      if (folders.has(path) && options?.create) folders.add(inner);
      if (!folders.has(inner)) throw new Error('not found');
      return handleOf(inner);
    },
  });
  return { folders, asked, open: folderOpener(async () => handleOf('')) };
}

test('the folders on the way are opened once', async () => {
  const { asked, open } = fileSystem();
  for (const path of ['a/b/1', 'a/b/2']) expect((await open(path, { create: true })).path).toBe(`/${path}`);
  expect(asked).toEqual(['/a', '/a/b', '/a/b/1', '/a/b/2']);
});

test('a removed folder is missing, and can be made again', async () => {
  const { folders, open } = fileSystem();
  await open('a/b/c', { create: true });
  for (const path of ['/a', '/a/b', '/a/b/c']) folders.delete(path);
  await expect(open('a/b/c')).rejects.toThrow('not found');
  await open('a/b/c', { create: true });
  expect(folders).toContain('/a/b/c');
});
