import { DEFAULT_STYLE, type StampFont } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Bitmap } from '../../editing/Bitmap';
import { useLatestAnswer } from '../../editing/useLatestAnswer';
import { engine } from '../../platform/engine';
import { typography } from '../../theme/tokens';

/** On this frame, a style's size is in pixels. */
const FRAME = { width: 1080, height: 1080 };

type Props = { font: StampFont; text: string; color: string };

/** Drawn by the engine, which alone holds the fonts. */
export const FontSample = observer(function FontSample({ font, text, color }: Props): ReactElement {
  const density = PixelRatio.get();
  const style = { ...DEFAULT_STYLE, font, color, shadow: false, sizePt: typography.title.fontSize * density };
  const sprite = useLatestAnswer(engine.sprite, { text, style, frame: FRAME }).answer?.result;
  return (
    <View style={styles.line}>
      {sprite && (
        <View style={{ width: sprite.width / density, height: sprite.height / density }}>
          <Bitmap uri={sprite.uri} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ line: { height: typography.title.lineHeight, justifyContent: 'center' } });
