import { useFocusEffect } from '@react-navigation/native';
import { SECOND_MS } from '@video-stamp/model';
import { format } from 'date-fns/format';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateBack } from '../../components/DateBack';
import { Print } from '../../components/Print';
import { space } from '../../theme/tokens';
import { Landscape } from './Landscape';

/** Turns on the second, and only while the screen is in view. */
function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = (): void => {
        setNow(Date.now());
        timer = setTimeout(tick, SECOND_MS - (Date.now() % SECOND_MS));
      };
      tick();
      return () => clearTimeout(timer);
    }, []),
  );
  return now;
}

/** A print with the present time burned into its corner. It takes the room that the tools leave. */
export function ClockPrint(): ReactElement {
  const { t } = useTranslation('home');
  const now = useNow();
  return (
    <Print accessible role="img" aria-label={t('now', { time: format(now, 'HH:mm') })} style={styles.print}>
      <Landscape />
      <DateBack text={format(now, 'yyyy-MM-dd')} height={18} />
      <DateBack text={format(now, 'HH:mm:ss')} height={38} />
    </Print>
  );
}

const styles = StyleSheet.create({
  print: {
    flexGrow: 1,
    minHeight: 180,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.md,
    padding: space.lg,
  },
});
