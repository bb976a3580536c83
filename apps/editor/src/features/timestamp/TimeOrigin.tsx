import {
  deviceZone,
  formatMoment,
  ISO_FORMAT,
  SHIFT_UNITS,
  STAMP_FORMATS,
  toTypedShift,
  type CaptureTime,
} from '@video-stamp/model';
import type { TFunction } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';
import { space, TARGET } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { ClockSheet } from './ClockSheet';
import type { TimestampStore } from './TimestampStore';

function originText(t: TFunction<'timestamp'>, { source, doubts, shiftedMs }: CaptureTime): string {
  const origin = t(`origin.${source === 'embedded' && doubts.includes('time-header-only') ? 'header' : source}`);
  if (!shiftedMs) return origin;
  const shift = toTypedShift(shiftedMs);
  const parts = SHIFT_UNITS.filter((unit) => shift[unit]).map((unit) => shift[unit] + t(`clock.symbols.${unit}`));
  const amount = (shiftedMs < 0 ? '−' : '+') + parts.join(' ');
  return t(source === 'corrected' ? 'shifted' : 'guessShifted', { origin, amount });
}

/** The stamp's time, large enough to check, where it came from, and the way to correct it. */
export const TimeOrigin = observer(function TimeOrigin({ stamp }: { stamp: TimestampStore }): ReactElement | null {
  const { t } = useTranslation('timestamp');
  const language = useLanguage();
  const [correcting, setCorrecting] = useState(false);
  const large = useLargeText();
  const { start, style } = stamp;
  const capture = style.source === 'fileTime' ? stamp.capture : null;
  const { asRead } = stamp;
  const correct = (): void => {
    stamp.editor.slidePlayhead?.pause();
    setCorrecting(true);
  };
  if (!start) return null;
  // Other formats hide the hour or are too long for this row.
  const format = STAMP_FORMATS.find((preset) => preset === style.format && preset !== ISO_FORMAT) ?? STAMP_FORMATS[0];
  return (
    <View style={large ? styles.stacked : styles.row}>
      <View accessible style={[!large && styles.words, !capture && styles.centred]}>
        <Text variant="title">{formatMoment(start, format, style.zone, deviceZone, language)}</Text>
        <Text variant="caption" tone={stamp.notices.length > 0 ? 'accentText' : 'muted'}>
          {capture ? originText(t, capture) : t('origin.now')}
        </Text>
      </View>
      {capture && <Button compact label={t('clock.open')} onPress={correct} style={styles.open} />}
      {correcting && asRead && <ClockSheet stamp={stamp} capture={asRead} onClose={() => setCorrecting(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  // As tall as the fields that take its place, so that the rows around it stay still.
  row: { minHeight: TARGET + 2, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  stacked: { gap: space.xs },
  words: { flex: 1 },
  centred: { alignItems: 'center' },
  open: { paddingHorizontal: space.md },
});
