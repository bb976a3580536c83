import { expect, test } from 'vitest';
import { parseJobs } from './readJobs';

const JOB = { sources: ['été 東京.mov'], output: 'a//b.mp4' };
const TEXT = JSON.stringify(JOB, null, 2);

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['an array', Buffer.from(`[${TEXT}]`)],
  ['a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ["PowerShell's UTF-16", Buffer.from(`\uFEFF${TEXT}\r\n`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ['CRLF', Buffer.from(TEXT.replaceAll('\n', '\r\n'))],
  ['comments and trailing commas', Buffer.from(`// Monday\n[ /* gate */ ${TEXT.replace(/\n}$/, ',}')},]`)],
])('reads %s', (_, bytes) => {
  expect(parseJobs(bytes, 'jobs.json')).toEqual([JOB]);
});

test.each([
  ['{\r\n"sources": ["a"]\r\n"output": "b"}', 'jobs.json, line 3, column 1: comma expected.'],
  ['{\n"output": "C:\\Videos"}', 'jobs.json, line 2, column 11: invalid escape character.'],
  ['', 'jobs.json, line 1, column 1: value expected.'],
  ['{"output": "a",\n "output": "b"}', 'jobs.json, line 2, column 2: "output" is given twice.'],
  ['{\n"output": "été.mp4"}', 'jobs.json, line 2: this is not UTF-8 text. Save the file as UTF-8.'],
])('names the line of the mistake in %j', (text, message) => {
  expect(() => parseJobs(Buffer.from(text, 'latin1'), 'jobs.json')).toThrow(message);
});
