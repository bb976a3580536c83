import { makeClip, makePhoto } from '../../support/fixtures';
import { ffmpeg, scratch } from '../../support/tools';
import { audit } from '../audit';
import { brokenFile, photoOfDay } from '../batchEditSupport';
import { test } from '../support';
import { USERS_WORDS, WALKS } from './editorWalks';

function generated(name: string, source: string) {
  const file = scratch(name);
  ffmpeg('-f', 'lavfi', '-i', source, file);
  return file;
}

const makeFiles = () => ({
  photo: photoOfDay(1),
  otherPhoto: photoOfDay(2),
  undated: makePhoto(),
  logo: makePhoto({ name: 'logo.png', size: '200x100' }),
  clip: makeClip({ seconds: 2, fps: 10, created: '2024-03-05T23:07:00+0900' }),
  gif: generated('loop.gif', 'testsrc2=s=160x120:r=2:d=3'),
  music: generated('music.wav', 'sine=440:d=9'),
  broken: brokenFile(),
});

for (const [editor, walk] of Object.entries(WALKS))
  test(`every tool and sheet can be read and reached: ${editor}`, async ({ page }) => {
    test.slow();
    const look = (state: string) => audit(page, `${editor}.${state}`, { names: USERS_WORDS });
    await walk({ page, files: makeFiles(), look });
  });
