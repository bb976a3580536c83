import { SLIDE_MS } from '@video-stamp/model';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Folder from 'lucide-react-native/icons/folder-open';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/controls/Sheet';
import { Slider } from '../../components/controls/Slider';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Panel } from '../../editing/Panel';
import { lengthText } from '../../i18n/times';
import { space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import type { SlideshowStore } from './SlideshowStore';
import { SlideStrip } from './SlideStrip';

const STEP_MS = 100;
const KEY_STEP_MS = 500;

type Props = { store: SlideshowStore };

function AddSheet({ store, onClose }: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation(['slideshow', 'importing']);
  // iOS cannot present a picker from a sheet that is closing, so the sheet stays until the photos are in.
  const add = (from: 'fromLibrary' | 'fromFiles') => (): void => void store.add(from).then(onClose);
  return (
    <Sheet title={t('add')} onClose={onClose}>
      <Progress store={store}>
        <View style={styles.sources}>
          <Button icon={Images} label={t('importing:fromLibrary')} onPress={add('fromLibrary')} />
          <Button icon={Folder} label={t('importing:fromFiles')} onPress={add('fromFiles')} />
        </View>
      </Progress>
    </Sheet>
  );
}

/** Takes the place of its child while photos are being added. */
const Progress = observer(function Progress({ store, children }: Props & { children?: ReactElement }): ReactNode {
  const { t } = useTranslation(['slideshow', 'common']);
  if (!store.adding) return children;
  return (
    <Banner
      kind="info"
      text={t('reading', store.adding)}
      action={{ label: t('common:cancel'), onPress: store.stopAdding }}
    />
  );
});

export const SlidesPanel = observer(function SlidesPanel({ store }: Props): ReactElement {
  const { t } = useTranslation('slideshow');
  const [choosing, setChoosing] = useState(false);
  const large = useLargeText();
  const { slides, news } = store;
  const { index, slide, lengthMs } = store.playhead;
  return (
    <Panel>
      {!choosing && <Progress store={store} />}
      {news.length > 0 && (
        <Banner kind="warning" text={news.join('\n')} action={{ label: t('dismiss'), onPress: () => store.tell([]) }} />
      )}
      <View>
        <View style={[styles.heading, !large && styles.oneLine]}>
          <Text variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="middle" style={!large && styles.fill}>
            {slide.source.name}
          </Text>
          <Text variant="label" aria-live="polite">
            {t('summary', { photos: slides.length, length: lengthText(lengthMs) })}
          </Text>
        </View>
        <SlideStrip store={store} />
      </View>
      <Slider
        label={t('duration')}
        value={slide.durationMs}
        valueText={lengthText(slide.durationMs)}
        min={SLIDE_MS.min}
        max={SLIDE_MS.max}
        step={STEP_MS}
        keyStep={KEY_STEP_MS}
        onChange={store.adjustDuration}
        onSettle={store.editor.settle}
      />
      <View style={styles.actions}>
        <IconButton
          icon={ImagePlus}
          label={t('add')}
          disabled={store.room === 0 || store.adding !== null}
          onPress={() => setChoosing(true)}
        />
        <IconButton
          icon={ArrowLeft}
          label={t('earlier')}
          disabled={index === 0}
          onPress={() => store.move(index, index - 1)}
        />
        <IconButton
          icon={ArrowRight}
          label={t('later')}
          disabled={index === slides.length - 1}
          onPress={() => store.move(index, index + 1)}
        />
        <IconButton icon={Trash} label={t('remove')} disabled={!store.canRemove} onPress={store.remove} />
        <View style={styles.fill} />
        <Button compact label={t('toAll')} disabled={store.allAlike} onPress={store.shareDuration} />
      </View>
      {choosing && <AddSheet store={store} onClose={() => setChoosing(false)} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { paddingBottom: space.xs },
  oneLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginLeft: -space.md },
  sources: { gap: space.md, paddingVertical: space.md },
});
