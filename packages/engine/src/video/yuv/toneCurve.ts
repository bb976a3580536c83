export type HdrTransfer = 'hlg' | 'pq';

/** The brightness, in nits, that becomes 1. */
const REFERENCE_WHITE = 203;

/** BT.2100's hybrid log-gamma on a display of 1,000 nits. */
function hlgNits(signal: number): number {
  const scene = signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return 1000 * scene ** 1.2;
}

/** SMPTE ST 2084. */
function pqNits(signal: number): number {
  const root = signal ** (1 / 78.84375);
  return 10_000 * (Math.max(root - 0.8359375, 0) / (18.8515625 - 18.6875 * root)) ** (1 / 0.1593017578125);
}

/** Light up to the knee is kept as it is. From there to the peak it rolls off smoothly to white. */
const [KNEE, PEAK] = [0.3, 10];
const ROOM = 1 - KNEE;
const EASE = 1 / ROOM - 1 / (PEAK - KNEE);
const rollOff = (light: number): number =>
  light <= KNEE ? light : KNEE + (light - KNEE) / (1 + EASE * (light - KNEE));

const STEPS = 2048;

/** A smooth function on 0 to 1, as a table. */
function tabulate(curve: (x: number) => number): (x: number) => number {
  const table = Float32Array.from({ length: STEPS + 2 }, (_, i) => curve(Math.min(i / STEPS, 1)));
  return (x) => {
    const at = Math.min(Math.max(x, 0), 1) * STEPS;
    const i = at | 0;
    return table[i]! + (table[i + 1]! - table[i]!) * (at - i);
  };
}

/** Turns a BT.2100 colour into BT.709, in place. Both are red, green and blue signals from 0 to 1. */
export function toneCurve(transfer: HdrTransfer): (rgb: Float32Array) => void {
  const toLight = tabulate((signal) => (transfer === 'hlg' ? hlgNits(signal) : pqNits(signal)) / REFERENCE_WHITE);
  // BT.1886, tabulated by the square root of the light, since it is steep near black.
  const fromRoot = tabulate((root) => root ** (2 / 2.4));
  const toSignal = (light: number): number => fromRoot(Math.sqrt(Math.max(light, 0)));
  return (rgb) => {
    const [r, g, b] = [toLight(rgb[0]!), toLight(rgb[1]!), toLight(rgb[2]!)];
    // BT.2020 primaries to BT.709, from BT.2407.
    const red = 1.6605 * r - 0.5876 * g - 0.0728 * b;
    const green = -0.1246 * r + 1.1329 * g - 0.0083 * b;
    const blue = -0.0182 * r - 0.1006 * g + 1.1187 * b;
    // All three are dimmed alike, so that a bright colour keeps its hue.
    const brightest = Math.max(red, green, blue, 1e-6);
    const dim = rollOff(brightest) / brightest;
    rgb[0] = toSignal(red * dim);
    rgb[1] = toSignal(green * dim);
    rgb[2] = toSignal(blue * dim);
  };
}
