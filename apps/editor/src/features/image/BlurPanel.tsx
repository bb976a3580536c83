import { MAX_BLURS } from '@video-stamp/model';
import Brush from 'lucide-react-native/icons/brush';
import Picture from 'lucide-react-native/icons/image';
import Square from 'lucide-react-native/icons/square';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Note } from '../../editing/Note';
import { Panel } from '../../editing/Panel';
import { Strip } from '../../editing/Strip';
import { Tile } from '../../editing/Tile';
import { space } from '../../theme/tokens';
import { blurName } from './blurName';
import { BlurSettings, BrushSettings } from './BlurSettings';
import type { BlurStore } from './BlurStore';

const SHAPES = [
  ['rect', SquareDashed],
  ['brush', Brush],
  ['whole', Picture],
  ['box', Square],
] as const;

export const BlurPanel = observer(function BlurPanel({ store }: { store: BlurStore }): ReactElement {
  const { t } = useTranslation('image');
  const { blurs, selected, full } = store;
  if (store.brushingFrom !== null) return <BrushSettings store={store} />;
  if (selected) return <BlurSettings store={store} blur={selected} />;
  const names = blurs.map((_, index) => blurName(t, blurs, index));
  return (
    <Panel>
      <View style={styles.row}>
        {SHAPES.map(([shape, icon]) => (
          <Tile key={shape} label={t(`blur.shapes.${shape}`)} disabled={full} onPress={() => store.add(shape)}>
            <Icon icon={icon} />
            <Text variant="caption">{t(`blur.shapes.${shape}`)}</Text>
          </Tile>
        ))}
      </View>
      {names.length > 0 && (
        <Strip role="group" label={t('blur.list')}>
          {names.map((name, index) => (
            <Button key={index} compact label={name} onPress={() => store.select(index)} />
          ))}
        </Strip>
      )}
      <Note text={full ? t('blur.full', { most: MAX_BLURS }) : t('blur.safe')} />
    </Panel>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
