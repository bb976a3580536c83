import { makePhoto } from '../../support/fixtures';
import { readStamp } from '../../support/readers';
import { choose, expect, exportFile, FREE_USER, importFile, test } from '../support';
import { openTool, typeTime } from '../timestampSupport';

test.use(FREE_USER);

test('2. Custom timestamp', async ({ page }) => {
  await importFile(page, makePhoto({ picture: 'color=c=navy', tags: { DateTimeOriginal: '2021:08:09 10:11:12' } }));
  await typeTime(page, '2024-03-05', '14:07');
  await choose(page, 'GMT');
  await openTool(page, 'Format');
  await choose(page, 'Year first, 2024-03-05 14:07:00 GMT');
  await openTool(page, 'Position');
  await choose(page, 'Top left');

  const file = await exportFile(page);
  expect(readStamp(file, 0, '50%x15%')).toBe('2024-03-05 14:07:00 GMT');
  expect(readStamp(file, 8, '100%x80%')).toBe('Video Stamp');
});
