import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/VideoStamp/Images.xcassets';

/** Both projects have an icon, and a splash for light and for dark. */
export function checkPictures(project) {
  const read = (path) => readFileSync(join(project, path), 'utf8');
  assert.match(read(`${ANDROID}/mipmap-anydpi-v26/ic_launcher.xml`), /<foreground[^]*<monochrome/);
  for (const folder of ['drawable-xxhdpi', 'drawable-night-xxhdpi'])
    assert.ok(existsSync(join(project, ANDROID, folder, 'splashscreen_logo.png')), `No splash in ${folder}`);
  assert.match(read(`${IOS}/AppIcon.appiconset/Contents.json`), /\.png/);
  assert.match(read(`${IOS}/SplashScreenLogo.imageset/Contents.json`), /"dark"/);
}
