import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { onKeys } from '../components/controls/keys';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { BAR_TEXT_SCALE, radius, space, TARGET } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { Tool } from './tool';

type Props = { tools: readonly Tool[]; chosenId: string | undefined; onChoose(id: string): void };

/** No name is ever cut short: a row that needs more room than there is scrolls. */
export function ToolRow({ tools, chosenId, onChoose }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, { borderColor: palette.hairline }]}
      contentContainerStyle={styles.grow}
    >
      <View role="tablist" aria-label={t('tools')} style={styles.row}>
        {tools.map(({ id, label, icon, warns }) => {
          const chosen = id === chosenId;
          const tone = chosen ? 'accentText' : 'muted';
          const fill = chosen ? palette.accentWash : undefined;
          return (
            <Pressable
              key={id}
              role="tab"
              aria-label={warns ? t('needsAttention', { tool: label }) : label}
              aria-selected={chosen}
              onPress={() => onChoose(id)}
              {...onKeys({ ' ': () => onChoose(id) })}
              style={styles.tool}
            >
              {({ pressed }) => (
                <>
                  <View style={[styles.pill, { backgroundColor: pressed ? palette.pressed : fill }]}>
                    <Icon icon={icon} tone={tone} />
                    {warns && <View style={[styles.dot, { backgroundColor: palette.danger }]} />}
                  </View>
                  <Text variant="caption" tone={tone} maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.name}>
                    {label}
                  </Text>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  grow: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.xs },
  tool: { flexGrow: 1, alignItems: 'center', paddingVertical: space.xs },
  name: { paddingHorizontal: space.xs },
  pill: { width: TARGET, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.pill },
  dot: {
    position: 'absolute',
    top: space.xs,
    right: space.sm,
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
  },
});
