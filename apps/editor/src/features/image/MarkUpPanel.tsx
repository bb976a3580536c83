import { MAX_OVERLAYS, STICKER_LINE, STICKER_PATHS, STICKER_SIDE, STICKERS } from '@video-stamp/model';
import Type from 'lucide-react-native/icons/type';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../../components/Button';
import { TextSheet } from '../../editing/design/TextSheet';
import { Note } from '../../editing/Note';
import { Panel } from '../../editing/Panel';
import { Tile } from '../../editing/Tile';
import { iconSize, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { MarkUpSettings } from './MarkUpSettings';
import type { MarkUpStore } from './MarkUpStore';

export const MarkUpPanel = observer(function MarkUpPanel({ store }: { store: MarkUpStore }): ReactElement {
  const { t } = useTranslation(['image', 'editor']);
  const { text: ink } = usePalette();
  const { layer, full, typing } = store;
  return (
    <>
      {layer ? (
        <MarkUpSettings store={store} />
      ) : (
        <Panel>
          {full ? (
            <Note text={t('editor:layers.full', { most: MAX_OVERLAYS })} />
          ) : (
            <Button compact icon={Type} label={t('addText')} onPress={store.startTyping} />
          )}
          <View role="group" aria-label={t('stickers')} style={styles.grid}>
            {STICKERS.map((name) => (
              <Tile
                key={name}
                label={t(`editor:layers.stickers.${name}`)}
                disabled={full}
                onPress={() => store.addSticker(name)}
              >
                <Svg width={iconSize.lg} height={iconSize.lg} viewBox={`0 0 ${STICKER_SIDE} ${STICKER_SIDE}`}>
                  <Path
                    d={STICKER_PATHS[name]}
                    fill="none"
                    stroke={ink}
                    strokeWidth={STICKER_LINE}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                  />
                </Svg>
              </Tile>
            ))}
          </View>
        </Panel>
      )}
      {typing && <TextSheet initialText={typing.layer.text} onChange={store.type} onClose={store.stopTyping} />}
    </>
  );
});

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
