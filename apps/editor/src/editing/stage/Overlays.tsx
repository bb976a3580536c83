import { keptCorner, stampStart, type CaptureTime, type Counter, type EditSpec, type Size } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProjectSource } from '../../data/projects.types';
import { AppMark } from './AppMark';
import { handlingOf, type Handling } from './handling';
import { Mark } from './Mark';
import type { Playhead } from './Playhead';
import { Stamp } from './Stamp';

type Props = {
  edit: EditSpec;
  frame: Size;
  source: ProjectSource;
  counter?: Counter;
  capture: CaptureTime | null;
  playhead: Pick<Playhead, 'clockMs' | 'stretch'>;
  handling?: Handling;
  /** They stay drawn, so that they come back at once. */
  hidden?: boolean;
};

/** Every overlay of an edit, on a parent of size `frame`. */
export const Overlays = ({ edit, frame, capture, playhead, handling, hidden, ...file }: Props): ReactElement => (
  <View style={[styles.sheet, hidden && styles.hidden]}>
    {edit.overlays.map((layer, index) => {
      const shared = { frame, kept: keptCorner(edit, frame), handling: handling && handlingOf(handling, edit, index) };
      if (layer.kind !== 'timestamp') return <Mark key={index} layer={layer} {...shared} />;
      return (
        stampStart(layer.style, capture) && (
          <Stamp key={index} layer={layer} capture={capture} playhead={playhead} {...file} {...shared} />
        )
      );
    })}
    {edit.appMark && <AppMark frame={frame} />}
  </View>
);

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: { opacity: 0 },
});
