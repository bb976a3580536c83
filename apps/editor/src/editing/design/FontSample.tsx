import { CENTRED, designOfLayer, type MarkFont } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { engine } from '../../platform/engine';
import { space, typography } from '../../theme/tokens';
import { Bitmap } from '../Bitmap';
import { toDevicePixels } from '../stage/pixels';
import { useLatestAnswer } from '../useLatestAnswer';

const LETTER_SIZE = 0.1;
const { fontSize, lineHeight } = typography.title;
const POINTS_PER_CANVAS = fontSize / LETTER_SIZE;
const ROOM = { width: 2 * space.xxl, height: lineHeight };

type Props = { font: MarkFont; text: string; color: string };

/** Drawn by the engine, which alone holds the fonts. */
export const FontSample = observer(function FontSample({ font, text, color }: Props): ReactElement {
  const style = { font, color, shadow: false };
  const design = designOfLayer({ kind: 'text', ...CENTRED, size: LETTER_SIZE, text, style });
  const picture = useLatestAnswer(engine.design, { design, within: toDevicePixels(ROOM) }).answer?.result;
  return (
    <View style={styles.line}>
      {picture && (
        <View
          style={{ width: picture.extent.width * POINTS_PER_CANVAS, height: picture.extent.height * POINTS_PER_CANVAS }}
        >
          <Bitmap uri={picture.uri} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ line: { height: lineHeight, justifyContent: 'center' } });
