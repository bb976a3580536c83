import { expect, test } from 'vitest';
import { checkKind } from './mediaKind';

test.each([
  ['gif', 'image', 'not-a-photo'],
  ['video', 'image', 'not-a-photo'],
  ['image', 'video', 'not-a-video'],
  ['image', 'gif', 'not-a-gif'],
])('a %s in a tool for the kind %s is %s', (kind, wanted, code) => {
  expect(() => checkKind({ kind }, [wanted])).toThrow(code);
  expect(() => checkKind({ kind }, [wanted, kind])).not.toThrow();
});
