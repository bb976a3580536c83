import type { Point } from '@video-stamp/model';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { radius } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { pad } from './pad';

const ARROWS = {
  up: { icon: ChevronUp, x: 0, y: -1 },
  left: { icon: ChevronLeft, x: -1, y: 0 },
  right: { icon: ChevronRight, x: 1, y: 0 },
  down: { icon: ChevronDown, x: 0, y: 1 },
};

const HOLD_MS = 300;
const REPEAT_MS = 60;

type Nudging = { onNudge(steps: Point): void; onSettle(): void };

/** One step for a tap. Held down, it repeats, and the whole run is one move. */
function Arrow({ way, onNudge, onSettle }: Nudging & { way: keyof typeof ARROWS }): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  const [held, setHeld] = useState(false);
  const { icon, ...steps } = ARROWS[way];

  const repeat = useEffectEvent(() => onNudge(steps));
  const release = useEffectEvent(onSettle);
  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => {
      clearInterval(timer);
      release();
    };
  }, [held]);

  return (
    <Pressable
      role="button"
      aria-label={t(`position.nudge.${way}`)}
      delayLongPress={HOLD_MS}
      onPress={() => {
        onNudge(steps);
        onSettle();
      }}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={({ pressed }) => [pad.cell, styles.round, pressed && { backgroundColor: palette.pressed }]}
    >
      <Icon icon={icon} />
    </Pressable>
  );
}

export function NudgePad({ onReset, ...nudging }: Nudging & { onReset: (() => void) | undefined }): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  const gap = <View style={pad.cell} />;
  return (
    <View role="group" aria-label={t('position.offset')} style={pad.grid}>
      <View style={[pad.ground, styles.round, { backgroundColor: palette.raised }]} />
      {gap}
      <Arrow way="up" {...nudging} />
      {gap}
      <Arrow way="left" {...nudging} />
      <View style={[pad.cell, styles.round, { backgroundColor: palette.ground }]}>
        <IconButton icon={RotateCcw} label={t('position.reset')} disabled={!onReset} onPress={() => onReset?.()} />
      </View>
      <Arrow way="right" {...nudging} />
      {gap}
      <Arrow way="down" {...nudging} />
    </View>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radius.pill } });
