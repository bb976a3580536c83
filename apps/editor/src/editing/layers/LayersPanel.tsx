import { MAX_OVERLAYS, stampsOf } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Halves } from '../../components/controls/Halves';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { EditorStore } from '../EditorStore';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { Tile } from '../Tile';
import { LAYER_ICONS } from './icons';
import { OverlayRow } from './OverlayRow';
import type { HandOff } from './useHandOff';

type Props = { editor: EditorStore; selected: number | undefined; handOff: HandOff };

/** Everything that lies on the picture, top first. */
export const LayersPanel = observer(function LayersPanel({ editor, selected, handOff }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { overlays } = editor.edit;
  const full = overlays.length >= MAX_OVERLAYS;
  const addable = stampsOf(editor.edit).length > 0 ? (['watermark'] as const) : (['timestamp', 'watermark'] as const);

  if (overlays.length === 0)
    return (
      <Panel>
        <Halves>
          {addable.map((kind) => (
            <Tile key={kind} label={t(`layers.add.${kind}`)} onPress={() => handOff.add(kind)}>
              <Icon icon={LAYER_ICONS[kind]} size="lg" />
              <Text variant="label" style={styles.centred}>
                {t(`layers.add.${kind}`)}
              </Text>
            </Tile>
          ))}
        </Halves>
        <Note text={t('layers.none')} />
      </Panel>
    );

  const rows = overlays.map((layer, index) => (
    <OverlayRow
      key={index}
      editor={editor}
      layer={layer}
      index={index}
      chosen={index === selected}
      onChoose={() => handOff.open(index)}
    />
  ));
  return (
    <View style={styles.panel}>
      <ButtonRow>
        {addable.map((kind) => (
          <Button
            key={kind}
            compact
            icon={LAYER_ICONS[kind]}
            label={t(`layers.add.${kind}`)}
            disabled={full}
            onPress={() => handOff.add(kind)}
            style={styles.add}
          />
        ))}
      </ButtonRow>
      {full && <Note text={t('layers.full', { most: MAX_OVERLAYS })} />}
      <View role="radiogroup" aria-label={t('layers.title')} style={styles.list}>
        {rows.reverse()}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingVertical: space.sm },
  list: { gap: space.xs },
  add: { paddingHorizontal: space.sm },
  centred: { textAlign: 'center' },
});
