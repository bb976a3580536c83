import type { Viewport } from '@video-stamp/model';
import Shrink from 'lucide-react-native/icons/shrink';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { onStage, radius, space } from '../../theme/tokens';
import type { Surface } from './handling';
import type { Lens } from './Lens';
import { LensFingers } from './LensFingers';

type Props = Viewport & {
  lens: Lens;
  surface: Surface | undefined;
  /** Shows the whole picture, and takes no touches. */
  locked: boolean;
  children: ReactNode;
};

/** Until the fingers lift, this stretches the picture as it was laid out. */
const Stretched = observer(function Stretched({ lens, children }: Pick<Props, 'lens' | 'children'>): ReactElement {
  const { live, rest } = lens;
  const scale = live.scale / rest.scale;
  const transform = [{ translateX: live.x - rest.x * scale }, { translateY: live.y - rest.y * scale }, { scale }];
  return <View style={[styles.fill, styles.through, { transform }]}>{children}</View>;
});

/** Takes the touches that no overlay does. `children` are laid out at the lens's resting zoom. */
export const Zoomable = observer(function Zoomable({
  lens,
  room,
  fitted,
  surface,
  locked,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('image');
  const [fingers] = useState(() => new LensFingers(lens));
  useLayoutEffect(() => lens.layOut({ room, fitted }), [lens, room, fitted]);
  useLayoutEffect(() => () => fingers.end(false), [fingers]);
  useLayoutEffect(() => (locked ? lens.fit() : undefined), [lens, locked]);
  const gesture = Gesture.Pan()
    .enabled(!locked)
    .runOnJS(true)
    .minDistance(space.xs)
    .onTouchesDown(({ changedTouches }) => fingers.down(changedTouches))
    .onTouchesMove(({ changedTouches }) => fingers.move(changedTouches, surface))
    .onTouchesUp(({ changedTouches }) => fingers.up(changedTouches, surface))
    .onFinalize((_, finished) => fingers.end(finished));
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill} />
      </GestureDetector>
      <Stretched lens={lens}>{children}</Stretched>
      {lens.comparing && (
        <View style={[styles.chip, styles.original]}>
          <Text role="status" variant="eyebrow" style={styles.word}>
            {t('original')}
          </Text>
        </View>
      )}
      {lens.rest.scale > 1 && (
        <View style={[styles.chip, styles.fit]}>
          <IconButton staged icon={Shrink} label={t('fit')} onPress={lens.fit} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  through: { pointerEvents: 'box-none' },
  chip: { position: 'absolute', top: space.xs, borderRadius: radius.pill, backgroundColor: onStage.scrim },
  original: { alignSelf: 'center', paddingHorizontal: space.md, paddingVertical: space.sm, pointerEvents: 'none' },
  fit: { right: space.xs },
  word: { color: onStage.text },
});
