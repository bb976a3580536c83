import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The scene is drawn on a square of this side. */
export const SCENE_SIDE = 100;

/** It stands for a photo, so it is the same in light and dark. Its middle tones show both white and black text. */
const PAINT = {
  sky: ['#35567a', '#7b7f98', '#d9a077'],
  sun: '#f6d9a4',
  ranges: ['#6c6c88', '#4c5874'],
  lake: ['#56708a', '#22384a'],
  pines: '#16252b',
} as const;

const RANGES = [
  'M0 50 9 43l7 4 13-15 8 9 5-3 12 14 9-6 9 8 12-11 8 5 8-6V72H0Z',
  'M0 58l12-6 10 7 12-9 14 12 10-4 13 7 14-9 15 5V72H0Z',
];
const RIPPLES = 'M60 75h22M65 78h14M58 81.5h10m4 0h11M66 86h11M18 77h14M30 83h16M42 91h12';
const SHORE = 'M0 88q22-2 40 12H0ZM100 91q-14 1-24 9h24Z';
const PINES = [
  [5, 90, 34],
  [14, 92, 25],
  [22, 95, 17],
  [95, 94, 26],
  [87, 97, 16],
] as const;

const pine = ([x, foot, height]: (typeof PINES)[number]): string =>
  [0.45, 0.72, 1]
    .map((reach) => {
      const half = height * reach * 0.19;
      return `M${x} ${foot - height * (1.25 - reach * 0.6)}L${x + half} ${foot - height * (1 - reach)}h${-2 * half}Z`;
    })
    .join('');

/** A lake at dusk, to judge a design against. It goes inside an `Svg`. */
export function SampleScene(): ReactElement {
  const id = useId();
  const wash = (name: 'sky' | 'lake'): ReactElement => (
    <LinearGradient id={id + name} x1={0} y1={0} x2={0} y2={1}>
      {PAINT[name].map((colour, i, all) => (
        <Stop key={colour} offset={i / (all.length - 1)} stopColor={colour} />
      ))}
    </LinearGradient>
  );
  return (
    <G>
      <Defs>
        {wash('sky')}
        {wash('lake')}
      </Defs>
      <Rect width={SCENE_SIDE} height={72} fill={`url(#${id}sky)`} />
      <Circle cx={72} cy={22} r={6} fill={PAINT.sun} />
      {RANGES.map((range, i) => (
        <Path key={range} d={range} fill={PAINT.ranges[i]} />
      ))}
      <Rect y={71} width={SCENE_SIDE} height={29} fill={`url(#${id}lake)`} />
      <Path d={RIPPLES} stroke={PAINT.sun} strokeOpacity={0.45} strokeWidth={0.5} strokeLinecap="round" />
      <Path d={SHORE} fill={PAINT.pines} />
      <Path d={PINES.map(pine).join('')} fill={PAINT.pines} />
    </G>
  );
}
