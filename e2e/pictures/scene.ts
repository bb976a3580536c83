/** The scene is a square, and each photo is a part of it. */
const SIDE = 1600;
const GROUND = 1290;
const INK = '#150f1d';

/** Dusk's colours, from the top of the sky to the horizon. */
const SKY = ['#171a45', '#34306e', '#7b4585', '#e2676a', '#ffa24a', '#ffd27a'];

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** From 0 to 1, and always the same for a number. */
const noise = (seed: number) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

const rect = (x: number, y: number, width: number, height: number, fill = INK) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

const line = (path: string, width: number) => `<path d="${path}" stroke="${INK}" stroke-width="${width}" fill="none"/>`;

const glow = (x: number, y: number, radius: number) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow)"/>`;

const lamp = (x: number, y: number, fill = '#fff6d8') =>
  `${glow(x, y, 46)}<circle cx="${x}" cy="${y}" r="5" fill="${fill}"/>`;

const clouds = () =>
  times(26, (index) => {
    const [x, y] = [noise(index + 1) * SIDE, 300 + noise(index + 40) * 720];
    const fill = y > 700 ? '#ffd9a0' : '#f58f86';
    return `<ellipse cx="${x}" cy="${y}" rx="${120 + noise(index + 80) * 220}" ry="${5 + noise(index + 7) * 11}" fill="${fill}" opacity="0.4"/>`;
  });

function skyline(seed: number, tallest: number, fill: string) {
  return times(32, (index) => {
    const height = 50 + noise(seed + index) ** 2 * tallest;
    const [x, y] = [index * 52 - 20, GROUND - height];
    const windows = times(Math.floor(height / 20) * 3, (at) =>
      noise(seed * index + at) > 0.86
        ? rect(x + 9 + (at % 3) * 14, y + 10 + Math.floor(at / 3) * 20, 5, 7, '#ffd98a')
        : '',
    );
    return rect(x, y, 56, height, fill) + windows;
  });
}

/** A concrete frame, whose lower floors are closed and lit, with scaffolding up its side. */
function building(left: number, floors: number) {
  const [bay, storey, bays] = [92, 72, 5];
  const floor = (level: number) => {
    const y = GROUND - (level + 1) * storey;
    const built = Math.min(bays, floors + 2 - level);
    const rooms = times(level < floors - 3 ? bays : 0, (at) => {
      const lit = noise(level * 9 + at + 3) > 0.55;
      const x = left + at * bay;
      return rect(x, y, bay, storey, '#221a33') + rect(x + 24, y + 24, 56, 32, lit ? '#ffc46b' : '#382c50');
    });
    const rods =
      level === floors - 1 ? times(built + 1, (at) => line(`M${left + at * bay + 2} ${y}v-44m7 0v44`, 2)) : '';
    const columns = times(built + 1, (at) => rect(left + at * bay, y, 11, storey));
    return rooms + columns + rods + rect(left - 12, y, built * bay + 36, 11);
  };
  const scaffold = times((floors - 2) * 2, (lift) =>
    line(`M${left + bays * bay + 20} ${GROUND - lift * 36}v-36h44v36l-44-36`, 2.5),
  );
  return times(floors, floor) + scaffold + lamp(left + 140, GROUND - (floors - 1) * storey + 20);
}

/** A tower crane, whose jib points left. */
function crane(x: number, scale: number) {
  const mast = times(22, (at) => line(`M-19 ${-at * 40}l38-20l-38-20h38`, 3)) + line('M-19 0v-880M19 0v-880', 6);
  const jib = times(26, (at) => line(`M${-at * 28} -880l-14-26l-14 26`, 2.5)) + line('M220-880H-728M0-906H-714', 5);
  const stays = line('M-19-880L0-1000L19-880', 6) + line('M-470-906L0-1000L205-880', 2.5);
  const load = line('M-425-880v150l-56 50m56-50l56 50', 2.5) + rect(-505, -682, 160, 13) + rect(-441, -880, 32, 12);
  const cab = rect(-62, -874, 46, 42) + rect(-56, -866, 22, 18, '#ffc46b');
  const parts = [mast, jib, stays, load, cab, rect(150, -880, 64, 52), lamp(0, -1004, '#ff5348')];
  return `<g transform="translate(${x} ${GROUND}) scale(${scale})">${parts.join('')}</g>`;
}

const fence = () =>
  times(20, (at) => line(`M${at * 82} ${GROUND}v-52h76v52m0-52l-76 40`, 3)) +
  line(`M1330 ${GROUND}v-150`, 5) +
  lamp(1330, GROUND - 150);

/** A building site at dusk, as SVG. `view` is the part to show: x, y, width and height. */
export const buildingSite = (view: readonly number[]) => `
  <svg viewBox="${view.join(' ')}" style="position: fixed; inset: 0">
    <linearGradient id="sky" x2="0" y2="1">
      ${SKY.map((colour, at) => `<stop offset="${(at + 1) / SKY.length}" stop-color="${colour}"/>`).join('')}
    </linearGradient>
    <linearGradient id="ground" x2="0" y2="1"><stop stop-color="#2a1a2c"/><stop offset="0.5" stop-color="${INK}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="#ffe2a0" stop-opacity="0.8"/><stop offset="1" stop-color="#ffb060" stop-opacity="0"/></radialGradient>
    <filter id="haze" filterUnits="userSpaceOnUse" x="0" y="0" width="${SIDE}" height="${SIDE}"><feGaussianBlur stdDeviation="22 5"/></filter>
    ${rect(0, 0, SIDE, GROUND, 'url(#sky)')}
    <g filter="url(#haze)">${clouds()}</g>
    ${glow(1170, 1060, 420)}<circle cx="1170" cy="1060" r="66" fill="#fff1c4"/>
    ${skyline(5, 190, '#b3586a')}<g opacity="0.45">${crane(300, 0.42)}</g>${skyline(61, 90, '#5d3256')}
    ${building(380, 8)}${crane(1010, 0.98)}${fence()}
    ${rect(0, GROUND, SIDE, SIDE - GROUND, 'url(#ground)')}
  </svg>`;
