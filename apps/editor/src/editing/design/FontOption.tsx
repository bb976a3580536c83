import type { MarkFont } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Option } from '../../components/controls/Option';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { FontSample } from './FontSample';

type Props = { font: MarkFont; sample: string; chosen: boolean; onChoose(): void; style: StyleProp<ViewStyle> };

/** A font's name, under a sample in its own face. */
export function FontOption({ font, sample, chosen, onChoose, style }: Props): ReactElement {
  const { t } = useTranslation('designer');
  const palette = usePalette();
  const name = t(`fonts.${font}`);
  return (
    <Option label={name} chosen={chosen} onChoose={onChoose} style={[styles.option, style]}>
      <FontSample font={font} text={sample} color={chosen ? palette.accentText : palette.text} />
      <Text variant="caption" tone={chosen ? 'accentText' : 'muted'}>
        {name}
      </Text>
    </Option>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: space.sm, borderRadius: radius.panel } });
