import type { OverlayLayer, Size } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { onKeys } from '../components/controls/keys';
import { Icon, type Glyph } from '../components/Icon';
import { Text } from '../components/Text';
import { radius, space, TARGET } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { Surface } from './stage/handling';

export type Tool = {
  label: string;
  icon: Glyph;
  panel: ReactElement;
  /** Whether its panel holds a warning, which must be noticed from the other panels too. */
  warns?: boolean;
  /** For a panel that holds a list, which cannot lie in another scrolling view. */
  scrollsItself?: boolean;
  /** While this tool is chosen, the stage shows the whole picture, uncropped and bare, under what this gives. */
  overWhole?(frame: Size): ReactElement;
  surface?: Surface;
  /** The overlays that it edits. Touching one of them chooses this tool. */
  overlays?: {
    kinds: readonly OverlayLayer['kind'][];
    selected: number | undefined;
    select(index: number): void;
    deselect(): void;
  };
};

type Props = { tools: readonly Tool[]; chosen: number; onChoose(index: number): void };

/** More pills of the usual width than this would not fit a small phone. */
const ROOMY_COUNT = 6;

export function ToolRow({ tools, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  return (
    <View role="tablist" aria-label={t('tools')} style={[styles.row, { borderColor: palette.hairline }]}>
      {tools.map(({ label, icon, warns }, index) => {
        const tone = index === chosen ? 'accentText' : 'muted';
        const fill = index === chosen ? palette.accentWash : undefined;
        return (
          <Pressable
            key={label}
            role="tab"
            aria-label={warns ? t('needsAttention', { tool: label }) : label}
            aria-selected={index === chosen}
            onPress={() => onChoose(index)}
            {...onKeys({ ' ': () => onChoose(index) })}
            style={styles.tool}
          >
            {({ pressed }) => (
              <>
                <View
                  style={[
                    styles.pill,
                    tools.length > ROOMY_COUNT && styles.narrow,
                    { backgroundColor: pressed ? palette.pressed : fill },
                  ]}
                >
                  <Icon icon={icon} tone={tone} />
                  {warns && <View style={[styles.dot, { backgroundColor: palette.danger }]} />}
                </View>
                <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {label}
                </Text>
              </>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.sm, borderTopWidth: 1 },
  // A long name takes a little room from the others.
  tool: { flexGrow: 1, flexShrink: 1, minHeight: TARGET, alignItems: 'center', paddingVertical: space.xs },
  pill: { paddingHorizontal: space.md + space.xs, paddingVertical: space.xs, borderRadius: radius.pill },
  narrow: { paddingHorizontal: space.sm + space.xs / 2 },
  dot: {
    position: 'absolute',
    top: space.xs,
    right: space.sm,
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
  },
});
