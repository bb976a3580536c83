import { deviceZone, formatMoment } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { TARGET } from '../../theme/tokens';
import type { TimestampStore } from './TimestampStore';

/** The stamp's time, large enough to check, and where it came from. */
export const TimeOrigin = observer(function TimeOrigin({ stamp }: { stamp: TimestampStore }): ReactElement | null {
  const { t } = useTranslation('timestamp');
  const { start, style } = stamp;
  const origin = style.source === 'now' ? 'now' : stamp.editor.info.capture?.source;
  if (!start || !origin) return null;
  return (
    <View accessible style={styles.origin}>
      <Text variant="title">{formatMoment(start, style.format, style.zone, deviceZone)}</Text>
      <Text variant="caption" tone={stamp.notices.length > 0 ? 'accentText' : 'muted'}>
        {t(`origin.${origin}`)}
      </Text>
    </View>
  );
});

// As tall as the fields that take its place, so that the rows around it stay still.
const styles = StyleSheet.create({ origin: { minHeight: TARGET + 2, alignItems: 'center', justifyContent: 'center' } });
