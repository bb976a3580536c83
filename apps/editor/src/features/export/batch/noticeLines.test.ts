import { noticeText } from '../../../i18n';
import { noticeLines } from './noticeLines';

const notice = { code: 'time-in-first-repeat' } as const;
const filesNamed = (...names) => names.map((name) => ({ name, notices: [notice, notice] }));

test('a few files are named, and many are counted', () => {
  expect(noticeLines(filesNamed('a.jpg', 'b.jpg'))).toEqual([`a.jpg, b.jpg: ${noticeText(notice)}`]);
  expect(noticeLines(filesNamed('a.jpg', 'a.jpg', 'c.jpg'))).toEqual([`3 files: ${noticeText(notice)}`]);
});
