/** How an export first tries to read and encode pictures. If that fails, it tries the other ways. */
export type DevicePaths = Readonly<{
  /** `planes` copies a decoded frame's YUV planes; `canvas` draws the frame, which is slower and less exact. */
  pixels: 'planes' | 'canvas';
  /** `aligned` pads pictures to a multiple of 16, and has the file hide the padding. */
  encoder: 'default' | 'aligned' | 'software';
  /** Encodes sound with the engine's own AAC encoder, even where the platform has one. */
  softwareSound?: true;
}>;

export const DEFAULT_PATHS: DevicePaths = { pixels: 'planes', encoder: 'default' };

/** `detail` is technical English, for a bug report. */
export type SelfTestCheck = Readonly<{ passed: boolean; detail: string }>;

/** What the engine found that this device can do. It is plain JSON. */
export type SelfTestReport = Readonly<{
  userAgent: string;
  tookMs: number;
  /** A check that was not needed is left out. */
  checks: Readonly<{
    /** The default encoder, at a size that is no multiple of 16. */
    encoder?: SelfTestCheck;
    alignedEncoder?: SelfTestCheck;
    softwareEncoder?: SelfTestCheck;
    planes?: SelfTestCheck;
    canvas?: SelfTestCheck;
    sound?: SelfTestCheck;
    softwareSound?: SelfTestCheck;
    hdr?: SelfTestCheck;
    largestCanvas?: SelfTestCheck;
  }>;
}>;

export function choosePaths({ checks }: SelfTestReport): DevicePaths {
  const fallback = checks.alignedEncoder?.passed ? 'aligned' : checks.softwareEncoder?.passed ? 'software' : 'default';
  return {
    pixels: !checks.planes?.passed && checks.canvas?.passed ? 'canvas' : 'planes',
    encoder: checks.encoder?.passed ? 'default' : fallback,
    ...(checks.softwareSound?.passed && { softwareSound: true }),
  };
}

/** `workarounds`: exports are right, by a slower path. `faulty`: some exports will fail. */
export function selfTestVerdict({ checks }: SelfTestReport): 'good' | 'workarounds' | 'faulty' {
  const { encoder, alignedEncoder, softwareEncoder, planes, canvas, sound, softwareSound, hdr, largestCanvas } = checks;
  const needs = [
    [encoder, alignedEncoder, softwareEncoder],
    [planes, canvas],
    [sound, softwareSound],
    [hdr],
    [largestCanvas],
  ];
  if (!needs.every((ways) => ways.some((way) => way?.passed))) return 'faulty';
  return encoder?.passed && planes?.passed && sound?.passed ? 'good' : 'workarounds';
}

/** The report as a user would paste it into a bug report. */
export function selfTestText(report: SelfTestReport): string {
  const { pixels, encoder } = choosePaths(report);
  return [
    `Self-test: ${selfTestVerdict(report)}, in ${report.tookMs} ms`,
    `User agent: ${report.userAgent}`,
    `Paths: pixels by ${pixels}, ${encoder} encoder`,
    ...Object.entries(report.checks).map(
      ([name, { passed, detail }]) => `${name}: ${passed ? 'ok' : 'FAILED'} (${detail})`,
    ),
  ].join('\n');
}
