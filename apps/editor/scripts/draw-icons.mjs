import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { APP } from './expo.mjs';

const SIDE = 1024;
const [BLACK, PAPER, INK, AMBER, DARK_AMBER] = ['#12100e', '#f4ede4', '#1c1814', '#ffa82e', '#8a4b00'];

/** Keeps the corners inside the circle that Android never crops, which is 66/108 of the side across. */
const SAFE_SCALE = 10;

/** The favicon's clock in a viewfinder, about its centre. ImageMagick draws it. */
function draw(name, { ground = 'none', frame, clock, scale = SAFE_SCALE }) {
  const corners = [0, 90, 180, 270].map(
    (turn) =>
      `push graphic-context rotate ${turn} polygon -21,-10 -21,-21 -10,-21 -10,-18.6 -18.6,-18.6 -18.6,-10 pop graphic-context`,
  );
  const mark = `translate ${SIDE / 2 - 0.5},${SIDE / 2 - 0.5} scale ${scale},${scale}
    fill '${frame}' ${corners.join(' ')}
    fill none stroke '${clock}' stroke-width 3 stroke-linecap round stroke-linejoin round
    ellipse 0,0 12.5,12.5 0,360 polyline 0,-6.5 0,0 4.5,3`;
  // The App Store refuses an icon with an alpha channel.
  const file = `${ground === 'none' ? 'png32' : 'png24'}:${join(APP, 'assets', name)}`;
  execFileSync('convert', ['-size', `${SIDE}x${SIDE}`, `xc:${ground}`, '-draw', mark, '-strip', file]);
}

draw('icon.png', { ground: BLACK, frame: PAPER, clock: AMBER, scale: 15 });
draw('mark-on-dark.png', { frame: PAPER, clock: AMBER });
draw('mark-on-light.png', { frame: INK, clock: DARK_AMBER });
draw('mark-monochrome.png', { frame: '#ffffff', clock: '#ffffff' });
