import { colord, type HslaColor } from 'colord';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { usePalette } from '../../theme/usePalette';
import { Slider } from './Slider';
import { TextField } from './TextField';

const STOPS = [0, 1, 2, 3, 4, 5, 6].map((sixth) => sixth / 6);
const HEX = /^#?([\da-f]{6}|[\da-f]{8})$/i;

/** `scale` turns the channel's own value into the slider's. */
const CHANNELS = [
  { key: 'h', name: 'hue', max: 360, scale: 1, unit: 'degrees' },
  { key: 's', name: 'saturation', max: 100, scale: 1, unit: 'percent' },
  { key: 'l', name: 'lightness', max: 100, scale: 1, unit: 'percent' },
  { key: 'a', name: 'opacity', max: 100, scale: 100, unit: 'percent' },
] as const;

function Ramp({ colours }: { colours: HslaColor[] }): ReactElement {
  const id = useId();
  const { outline } = usePalette();
  return (
    <Svg width="100%" height={space.sm}>
      <Defs>
        <LinearGradient id={id}>
          {colours.map((colour, index) => (
            <Stop
              key={index}
              offset={STOPS[index]}
              stopColor={colord(colour).alpha(1).toHex()}
              stopOpacity={colour.a}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" rx={space.xs} fill={`url(#${id})`} stroke={outline} />
    </Svg>
  );
}

export function ColourMixer({ initial, onChange }: { initial: string; onChange(colour: string): void }): ReactElement {
  const { t } = useTranslation('editor');
  const large = useLargeText();
  // Kept apart from the code, which forgets the hue of a grey.
  const [mix, setMix] = useState(() => colord(initial).toHsl());
  const [code, setCode] = useState(initial);
  const [leftCode, setLeftCode] = useState(false);

  const slide = (key: keyof HslaColor, value: number): void => {
    // White, black and grey have no hue to turn, so turning it brings them to a full colour.
    const next = { ...mix, ...(key === 'h' && mix.s === 0 && { s: 100, l: 50 }), [key]: value };
    const hex = colord(next).toHex();
    setMix(next);
    setCode(hex);
    onChange(hex);
  };
  const type = (text: string): void => {
    setCode(text);
    setLeftCode(false);
    const digits = HEX.exec(text.trim())?.[1];
    if (!digits) return;
    const colour = colord(`#${digits}`);
    setMix(colour.toHsl());
    onChange(colour.toHex());
  };
  const ramp = ({ key, max, scale }: (typeof CHANNELS)[number]): HslaColor[] =>
    STOPS.map((stop) => ({ ...mix, a: 1, ...(key === 'h' && { s: 100, l: 50 }), [key]: (stop * max) / scale }));

  return (
    <>
      <View style={!large && styles.channels}>
        {CHANNELS.map((channel) => {
          const value = Math.round(mix[channel.key] * channel.scale);
          return (
            <View key={channel.key} style={!large && styles.channel}>
              <Slider
                stacked
                label={t(`controls.${channel.name}`)}
                value={value}
                valueText={t(`units.${channel.unit}`, { value })}
                min={0}
                max={channel.max}
                rail={<Ramp colours={ramp(channel)} />}
                onChange={(next) => slide(channel.key, next / channel.scale)}
              />
            </View>
          );
        })}
      </View>
      <TextField
        label={t('controls.colourCode')}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        value={code}
        error={leftCode && !HEX.test(code.trim()) ? t('controls.colourCodeFault') : undefined}
        onChange={type}
        onSettle={() => setLeftCode(true)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  channels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  channel: { flexBasis: '40%', flexGrow: 1 },
});
