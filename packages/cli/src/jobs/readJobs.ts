import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { describeError } from '@video-stamp/model';
import { parse, printParseErrorCode, visit } from 'jsonc-parser';
import { CliError } from '../messages';

const SYNTAX = { allowTrailingComma: true };

const UTF16_BY_MARK: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

function decode(bytes: Buffer, path: string): string {
  const utf16 = UTF16_BY_MARK[bytes.toString('hex', 0, 2)];
  const text = new TextDecoder(utf16 ?? 'utf-8').decode(bytes);
  if (utf16 || isUtf8(bytes)) return text;
  // A guess at the code page could put a wrong name on a file.
  throw new CliError('job-encoding', { path, line: text.slice(0, text.indexOf('\uFFFD')).split('\n').length });
}

function checkSyntax(text: string, path: string): void {
  const fail = (code: 'job-syntax' | 'job-repeated-field', detail: string, line: number, column: number): never => {
    throw new CliError(code, { path, detail, line: line + 1, column: column + 1 });
  };
  const fieldsOfOpenObjects: Set<string>[] = [];
  visit(
    text,
    {
      onError(code, _offset, _length, line, column) {
        const words = printParseErrorCode(code).replace(/\B[A-Z]/g, ' $&');
        fail('job-syntax', words.toLowerCase(), line, column);
      },
      onObjectBegin: () => void fieldsOfOpenObjects.push(new Set()),
      onObjectEnd: () => void fieldsOfOpenObjects.pop(),
      onObjectProperty(name, _offset, _length, line, column) {
        const fields = fieldsOfOpenObjects.at(-1);
        if (fields?.has(name)) fail('job-repeated-field', name, line, column);
        fields?.add(name);
      },
    },
    SYNTAX,
  );
}

/** The jobs in a file of JSON that may have comments and trailing commas. They are not yet validated. */
export function parseJobs(bytes: Buffer, path: string): unknown[] {
  const text = decode(bytes, path);
  checkSyntax(text, path);
  const value: unknown = parse(text, [], SYNTAX);
  return Array.isArray(value) ? value : [value];
}

export async function readJobs(path: string): Promise<unknown[]> {
  const bytes = await readFile(path).catch((error: unknown) => {
    throw new CliError('cannot-read', { path, detail: describeError(error) });
  });
  return parseJobs(bytes, path);
}
