import { dragCrop, gripAt, type Grip, type Point, type Rect, type Size } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { onStage, space, TARGET } from '../../theme/tokens';
import { CropLines } from './CropLines';
import type { FramingStore } from './FramingStore';

/** How far from a side a finger still holds it. */
const REACH = TARGET / 2;

type Hold = { grip: Grip; box: Rect; from: Point };
type Props = { store: FramingStore; frame: Size };

/** The crop over the whole picture, which is `frame` points large. It follows a finger on the UI thread. */
export const CropBox = observer(function CropBox({ store, frame }: Props): ReactElement {
  const { t } = useTranslation('framing');
  const { box } = store;
  const scale = frame.width / store.bounds.width;
  // A finger stops where the handles would meet. The panel's buttons go on from there.
  const least = Math.max(store.rules.least, Math.min(space.xl / scale, box.width, box.height));
  const rules = { ...store.rules, least };

  const live = useSharedValue(box);
  const hold = useSharedValue<Hold | null>(null);
  useLayoutEffect(() => {
    if (!hold.get()) live.set(box);
  }, [box, hold, live]);

  const adjust = (to: Rect): void => store.adjust(to);
  const settle = (): void => store.editor.settle();
  const pan = Gesture.Pan()
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      const grip = gripAt(live.get(), { x: (x - REACH) / scale, y: (y - REACH) / scale }, REACH / scale);
      hold.set(grip && { grip, box: live.get(), from: { x, y } });
    })
    .onUpdate(({ x, y }) => {
      const held = hold.get();
      if (!held) return;
      const to = dragCrop(held.box, held.grip, { x: (x - held.from.x) / scale, y: (y - held.from.y) / scale }, rules);
      live.set(to);
      scheduleOnRN(adjust, to);
    })
    .onFinalize(() => {
      hold.set(null);
      scheduleOnRN(settle);
    });

  const lines = useAnimatedStyle(() => {
    const { x, y, width, height } = live.get();
    return { left: x * scale + REACH, top: y * scale + REACH, width: width * scale, height: height * scale };
  });
  // One view with a wide border dims all four sides, with no seams between them.
  const border = Math.max(frame.width, frame.height);
  const shade = useAnimatedStyle(() => {
    const { x, y, width, height } = live.get();
    return {
      left: x * scale - border,
      top: y * scale - border,
      width: width * scale + 2 * border,
      height: height * scale + 2 * border,
    };
  });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.area}>
        <View style={styles.picture}>
          <Animated.View style={[styles.loose, { borderWidth: border, borderColor: onStage.scrim }, shade]} />
        </View>
        <Animated.View role="img" aria-label={t('box')} style={[styles.loose, lines]}>
          <CropLines />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: -REACH },
  picture: { position: 'absolute', inset: REACH, overflow: 'hidden', pointerEvents: 'none' },
  loose: { position: 'absolute', pointerEvents: 'none' },
});
