import { frameOf, type Size } from '@video-stamp/model';
import RotateLeft from 'lucide-react-native/icons/rotate-ccw-square';
import RotateRight from 'lucide-react-native/icons/rotate-cw-square';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Choice } from '../../components/controls/Choice';
import { Stepper } from '../../components/controls/Stepper';
import { IconButton } from '../../components/IconButton';
import { space } from '../../theme/tokens';
import { Panel } from '../Panel';
import { NudgePad } from '../position/NudgePad';
import { RATIO_NAMES, type FramingStore } from './FramingStore';

/** Everything that the crop box does, without dragging, and rotation. */
export const FramingPanel = observer(function FramingPanel({ store }: { store: FramingStore }): ReactElement {
  const { t } = useTranslation('framing');
  const { editor } = store;
  const { crop, rotation } = editor.edit;
  const size = frameOf(editor.info, editor.edit);
  const stepper = (side: keyof Size): ReactElement => (
    <Stepper
      words={t(side, { returnObjects: true })}
      value={t('pixels', { value: size[side] })}
      canStep={(way) => store.stepped(side, way) !== undefined}
      onStep={(way) => store.adjust(store.stepped(side, way) ?? store.box)}
      onSettle={editor.settle}
    />
  );
  return (
    <Panel>
      <Choice
        label={t('ratio')}
        options={RATIO_NAMES.map((value) => ({ value, label: value === 'free' ? t('free') : value }))}
        value={store.ratio}
        onChange={store.chooseRatio}
      />
      <View style={styles.halves}>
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
          {stepper('width')}
          {stepper('height')}
        </View>
        <NudgePad onNudge={store.nudge} onSettle={editor.settle} onReset={crop && store.centre} />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rows: { flex: 1, gap: space.xs },
  turns: { flexDirection: 'row', alignItems: 'center' },
  reset: { flex: 1, paddingHorizontal: 0 },
});
