import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { onKeys } from '../../components/controls/keys';
import { Icon } from '../../components/Icon';
import { Print } from '../../components/Print';
import { useThumbnail } from '../../components/projects/thumbnails';
import { Text } from '../../components/Text';
import type { Slide } from '../../data/projects.types';
import { lengthText } from '../../i18n/times';
import { BAR_TEXT_SCALE, onStage, radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { SlideshowStore } from './SlideshowStore';
import { useScrollLock } from './useScrollLock';

const PITCH = 72;
const INSET = space.lg - space.xs;
const LIFT_AFTER_MS = 250;

type FrameProps = { store: SlideshowStore; slide: Slide; lifted: boolean; onLift(): void };

const Frame = observer(function Frame({ store, slide, lifted, onLift }: FrameProps): ReactElement {
  const { t } = useTranslation('slideshow');
  const palette = usePalette();
  const thumbnail = useThumbnail(slide.source.uri);
  const index = store.slides.findIndex(({ id }) => id === slide.id);
  const chosen = store.playhead.index === index;
  const length = lengthText(slide.durationMs);
  const choose = (): void => store.playhead.goTo(index);
  return (
    <Pressable
      role="radio"
      aria-label={t('slide', { number: index + 1, name: slide.source.name, length })}
      aria-checked={chosen}
      onPress={choose}
      onLongPress={onLift}
      delayLongPress={LIFT_AFTER_MS}
      {...onKeys({ ' ': choose })}
      style={({ pressed }) => [
        styles.frame,
        chosen && { borderColor: palette.accentText, backgroundColor: palette.accentWash },
        (pressed || lifted) && { backgroundColor: palette.pressed },
        lifted && { borderColor: palette.text },
      ]}
    >
      <Print aria-hidden style={styles.print}>
        {thumbnail.status === 'ready' && (
          <Image source={thumbnail.uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
        )}
        {thumbnail.status === 'failed' && <Icon icon={ImageOff} color={onStage.muted} />}
      </Print>
      <Text
        variant="caption"
        tone={chosen ? 'accentText' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {length}
      </Text>
    </Pressable>
  );
});

/** The slides as a strip of film. One that is held can be dragged to another place. */
export const SlideStrip = observer(function SlideStrip({ store }: { store: SlideshowStore }): ReactElement {
  const { t } = useTranslation('slideshow');
  const list = useRef<FlatList<Slide>>(null);
  const { slides } = store;
  const { index } = store.playhead;
  const [lifting, setLifting] = useState(false);
  useScrollLock(lifting);
  const data = useMemo(() => [...slides], [slides]);
  useEffect(() => list.current?.scrollToOffset({ offset: Math.max(0, (index - 2) * PITCH) }), [index]);
  return (
    <View role="radiogroup" aria-label={t('tools.slides')} style={styles.strip}>
      <DraggableFlatList
        ref={list}
        horizontal
        data={data}
        keyExtractor={({ id }) => id}
        getItemLayout={(_, each) => ({ index: each, length: PITCH, offset: INSET + each * PITCH })}
        windowSize={5}
        // Without it, the list's own pan takes every touch, and it cannot be scrolled.
        activationDistance={space.sm}
        showsHorizontalScrollIndicator={false}
        onDragBegin={() => {
          store.playhead.pause();
          setLifting(true);
        }}
        onDragEnd={({ from, to }) => {
          setLifting(false);
          store.move(from, to);
        }}
        renderItem={({ item, drag, isActive }) => <Frame store={store} slide={item} lifted={isActive} onLift={drag} />}
        contentContainerStyle={styles.frames}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  frames: { paddingHorizontal: INSET },
  frame: {
    width: PITCH,
    alignItems: 'center',
    padding: space.xs - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.picture + space.xs,
  },
  print: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
