import { expect, test } from 'vitest';
import { parseJobFile } from './jobFile';

const NOW = Date.UTC(2026, 0, 1);
const parse = (fields) => parseJobFile({ sources: ['a.jpg'], output: 'out.mp4', ...fields }, NOW);
const overlayOf = (overlay) => parse({ edit: { overlays: [overlay] } }).edit.overlays[0];
const typed = (customEpochMs) => overlayOf({ kind: 'timestamp', style: { source: 'custom', customEpochMs } });

test('several sources make a slideshow, and one does not', () => {
  expect(parse({ sources: ['a.jpg', 'b.jpg'] }).slideshow).toMatchObject({
    aspect: 'landscape',
    durationsMs: [2000, 2000],
  });
  expect(parse({}).slideshow).toBeUndefined();
  expect(() => parse({ slideshow: {} })).toThrow('at least 2');
  expect(() => parse({ sources: ['a.jpg', 'b.jpg'], output: 'out.jpg' })).toThrow('its own job');
  expect(() => parse({ sources: [] })).toThrow('sources');
});

test.each([1_709_647_620, 1_709_647_620.5, 631_152_000])('the time %d is refused as seconds', (time) => {
  expect(() => typed(time)).toThrow('seems to be in seconds');
});

test.each([0, 86_399_000, Date.UTC(1970, 1, 1), 1_709_647_620_000])('the time %d is milliseconds', (time) => {
  expect(typed(time).style.customEpochMs).toBe(time);
});

test.each([
  [{ kind: 'timestamp' }, { scale: 0.5, text: 'a', imageUri: 'a.png', style: { outlineColor: '#000' } }],
  [
    { kind: 'watermark', text: 'a' },
    { color: '#fff', style: { sizePt: 20, note: 'b' } },
  ],
  [{ kind: 'text', text: 'a' }, { templateId: null }],
  [
    { kind: 'sticker', sticker: 'star' },
    { text: null, templateId: 'a', style: { font: 'sans' } },
  ],
])('%j drops the fields of other kinds, and refuses a misspelt one', (overlay, others) => {
  expect(overlayOf({ ...overlay, ...others })).toEqual(overlayOf(overlay));
  expect(() => overlayOf({ ...overlay, opactiy: 1 })).toThrow('opactiy');
});
