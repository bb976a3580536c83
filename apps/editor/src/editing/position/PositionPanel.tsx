import {
  allowedEdit,
  asShown,
  frameOf,
  keptCorner,
  keptFrom,
  nudge,
  withOverlay,
  type Anchor,
  type Point,
} from '@video-stamp/model';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Halves } from '../../components/controls/Halves';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { decimalText } from '../../i18n';
import { entitlementStore } from '../../stores/entitlement';
import { space } from '../../theme/tokens';
import type { EditorStore } from '../EditorStore';
import { Panel } from '../Panel';
import { AnchorGrid } from './AnchorGrid';
import { NudgePad } from './NudgePad';

const signedPercent = (fraction: number): string =>
  `${fraction < 0 ? '−' : '+'}${decimalText(Math.abs(100 * fraction).toFixed(1))}`;

type Props = {
  editor: EditorStore;
  index: number;
  /** Leaves out the words, where there is room only for the pads. */
  bare?: boolean;
};

/** Places the overlay at `index` without dragging it. */
export const PositionPanel = observer(function PositionPanel({ editor, index, bare }: Props): ReactElement | null {
  const { t } = useTranslation('editor');
  const layer = editor.edit.overlays[index];
  if (!layer) return null;

  const isOffset = layer.offsetX !== 0 || layer.offsetY !== 0;
  const anchorAt = (anchor: Anchor): void => editor.place(index, { anchor, offsetX: 0, offsetY: 0 });
  const nudgeBy = (steps: Point): void => {
    const frame = frameOf(editor.info, editor.edit);
    const kept = keptCorner(allowedEdit(entitlementStore.value, editor.edit), frame);
    const from = asShown(layer, editor.boxOf(index, frame), frame, keptFrom(layer, kept));
    editor.adjust(withOverlay(editor.edit, index, { ...layer, ...nudge(from, steps, frame) }));
  };
  return (
    <Panel>
      <Halves>
        <View style={styles.half}>
          {!bare && (
            <Text variant="eyebrow" tone="muted">
              {t('position.anchor')}
            </Text>
          )}
          <AnchorGrid value={layer.anchor} onChange={anchorAt} />
          {!bare && <Text variant="caption">{t(`position.anchors.${layer.anchor}`)}</Text>}
        </View>
        <View style={styles.half}>
          {!bare && (
            <Text variant="eyebrow" tone="muted">
              {t('position.offset')}
            </Text>
          )}
          <NudgePad label={t('position.offset')} onNudge={nudgeBy} onSettle={editor.settle}>
            <IconButton
              icon={RotateCcw}
              label={t('position.reset')}
              disabled={!isOffset}
              onPress={() => anchorAt(layer.anchor)}
            />
          </NudgePad>
          {!bare && (
            <Text role="status" variant="caption" tone={isOffset ? 'text' : 'muted'}>
              {isOffset
                ? t('position.offsetValue', { x: signedPercent(layer.offsetX), y: signedPercent(layer.offsetY) })
                : t('position.noOffset')}
            </Text>
          )}
        </View>
      </Halves>
    </Panel>
  );
});

const styles = StyleSheet.create({
  half: { alignItems: 'center', gap: space.sm },
});
