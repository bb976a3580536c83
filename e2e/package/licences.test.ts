import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { notices } from '../../apps/editor/scripts/licences/notices.cjs';
import { licencesPage, PAGE } from '../../apps/editor/scripts/licences/page.mjs';

const ACCEPTED = /^(0BSD|Apache-2.0|BSD-[23]-Clause|IJG|ISC|LGPL-.*|MIT|MPL-2.0|OFL-1.1|Zlib|AND|OR)$/;

const all = notices();

const dependenciesOf = (workspace: string) =>
  Object.keys(
    JSON.parse(readFileSync(new URL(`../../${workspace}/package.json`, import.meta.url), 'utf8')).dependencies,
  );

test('every dependency of the app has a notice: `npm run licences` adds those that are missing', () => {
  const wanted = [
    ...['apps/editor', 'packages/engine', 'packages/model'].flatMap(dependenciesOf),
    ...all.flatMap(({ within = [] }) => within),
  ];
  const listed = new Set(all.map(({ name }) => name));
  expect(wanted.filter((name) => !name.startsWith('@video-stamp/') && !listed.has(name))).toEqual([]);
});

test('each has an accepted licence, its text and its source', () => {
  for (const { name, licence, source, texts } of all) {
    for (const id of licence.match(/[\w.-]+/g)) expect(id, name).toMatch(ACCEPTED);
    expect(texts.join('').length, name).toBeGreaterThan(200);
    expect(source, name).toMatch(/^https:\/\/[\w.]+\.(com|org)(\/\S+)?$/);
  }
});

test('the docs list what Settings shows', async () => {
  expect(readFileSync(PAGE, 'utf8')).toBe(await licencesPage());
});
