import { frameOf } from '@video-stamp/model';
import Focus from 'lucide-react-native/icons/focus';
import RotateLeft from 'lucide-react-native/icons/rotate-ccw-square';
import RotateRight from 'lucide-react-native/icons/rotate-cw-square';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Choice } from '../../components/controls/Choice';
import { Halves } from '../../components/controls/Halves';
import { IconButton } from '../../components/IconButton';
import { space } from '../../theme/tokens';
import { Panel } from '../Panel';
import { NudgePad } from '../position/NudgePad';
import { SizeSteppers } from '../position/SizeSteppers';
import { RATIO_NAMES, type FramingStore } from './FramingStore';

/** Everything that the crop box does, without dragging, and rotation. */
export const FramingPanel = observer(function FramingPanel({ store }: { store: FramingStore }): ReactElement {
  const { t } = useTranslation('framing');
  const { editor } = store;
  const { crop, rotation } = editor.edit;
  return (
    <Panel>
      <Choice
        label={t('ratio')}
        options={RATIO_NAMES.map((value) => ({ value, label: value === 'free' ? t('free') : value }))}
        value={store.ratio}
        onChange={store.chooseRatio}
      />
      <Halves>
        <View style={styles.rows}>
          <View style={styles.turns}>
            <IconButton icon={RotateLeft} label={t('left')} onPress={() => store.turn(270)} />
            <Button
              compact
              variant="quiet"
              label={t('reset')}
              disabled={!crop && rotation === 0}
              onPress={store.reset}
              style={styles.reset}
            />
            <IconButton icon={RotateRight} label={t('right')} onPress={() => store.turn(90)} />
          </View>
          <SizeSteppers
            size={frameOf(editor.info, editor.edit)}
            canStep={(side, way) => store.stepped(side, way) !== undefined}
            onStep={(side, way) => store.adjust(store.stepped(side, way) ?? store.box)}
            onSettle={editor.settle}
          />
        </View>
        <NudgePad label={t('move')} onNudge={store.nudge} onSettle={editor.settle}>
          <IconButton icon={Focus} label={t('centre')} disabled={!crop} onPress={store.centre} />
        </NudgePad>
      </Halves>
    </Panel>
  );
});

const styles = StyleSheet.create({
  rows: { gap: space.xs },
  turns: { flexDirection: 'row', alignItems: 'center' },
  reset: { flex: 1, paddingHorizontal: 0 },
});
