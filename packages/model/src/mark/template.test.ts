import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toProblem } from '../problem';
import { nameOfCopy, parseTemplateDraft, templateNameProblem } from './template';
import { checkTemplateFileSize, parseTemplateFile, templateImageBudget, writeTemplateFile } from './templateFile';

const FAMILY = '👨‍👩‍👧‍👦';
const image = (imageUri) => ({ kind: 'image', size: 0.5, imageUri });
const fileOf = (layers, images) => ({
  draft: parseTemplateDraft({ name: 'Café', design: { layers } }),
  images: new Map(images),
});
const FILE = fileOf([image('logo')], [['logo', 'AAAA']]);
const TEXT = writeTemplateFile(FILE);
const changed = (fields) => JSON.stringify({ ...JSON.parse(TEXT), ...fields });

function problemOf(text) {
  try {
    parseTemplateFile(text);
  } catch (error) {
    return toProblem(error);
  }
}

test.each([
  [FAMILY.repeat(40), undefined],
  [` ${'e\u0301'.repeat(40)} `, undefined],
  ['a'.repeat(41), 'template-name-too-long'],
  [' \n\u200b', 'template-name-empty'],
])('the name %j has the problem %s', (name, code) => {
  expect(templateNameProblem(name)?.code).toBe(code);
});

test("a copy's name is free and fits", () => {
  const ending = (count) => ` ${count}`;
  expect(nameOfCopy('Shop', ['Shop', 'Shop 1'], ending)).toBe('Shop 2');
  expect(nameOfCopy(FAMILY.repeat(40), [], ending)).toBe(`${FAMILY.repeat(38)} 1`);
});

test('any text comes back from a file, which is ASCII', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const file = fileOf([{ kind: 'text', size: 0.1, text: `\ufffd${text}` }], []);
    expect(writeTemplateFile(file)).toMatch(/^[\n -~]+$/);
    expect(parseTemplateFile(writeTemplateFile(file))).toEqual(file);
  });
  fc.assert(property, { seed: 1 });
});

test('a byte order mark and CRLF change nothing', () => {
  expect(parseTemplateFile(`\ufeff${TEXT.replaceAll('\n', '\r\n')}`)).toEqual(FILE);
});

test('the largest file that is written can be read', () => {
  const names = Array.from({ length: 20 }, (_, i) => `image-${i}`);
  const text = writeTemplateFile(
    fileOf(
      names.map(image),
      names.map((name) => [name, 'A'.repeat(templateImageBudget(20))]),
    ),
  );
  checkTemplateFileSize(text.length);
  expect(parseTemplateFile(text).images.size).toBe(20);
  expect(() => checkTemplateFileSize(20e6 + 1)).toThrow('too-large');
});

test.each([
  ['empty', ' ', 'template-file-empty'],
  ['prose', 'Dear Sam', 'not-a-template'],
  ['other JSON', 'null', 'not-a-template'],
  ['cut short', TEXT.slice(0, 200), 'template-file-damaged'],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le').toString(), 'template-file-encoding'],
  ['Latin-1', Buffer.from(changed({}), 'latin1').toString(), 'template-file-encoding'],
  ['newer', changed({ version: 2, extra: 1 }), 'template-file-version'],
  ['nameless', changed({ name: '' }), 'template-name-empty'],
  ['not base64', changed({ images: { logo: 'A=A=' } }), 'template-image-broken'],
])('a file that is %s is refused', (_, text, code) => {
  expect(problemOf(text).code).toBe(code);
});

test.each([
  [{ placement: { opacity: 2 } }, 'placement.opacity'],
  [{ version: undefined }, 'version'],
  [{ images: { '../logo': 'AAAA' } }, '../logo'],
  ...['projects/a/source.jpg', '../logo', 'constructor'].map((uri) => [{ design: { layers: [image(uri)] } }, uri]),
])('%j is refused, naming %s', (fields, word) => {
  expect(problemOf(changed(fields))).toEqual({
    code: 'template-file-invalid',
    values: { detail: expect.stringContaining(word) },
  });
});
