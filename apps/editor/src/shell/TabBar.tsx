import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Aperture from 'lucide-react-native/icons/aperture';
import Film from 'lucide-react-native/icons/film';
import Settings from 'lucide-react-native/icons/settings-2';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../components/Icon';
import { Text } from '../components/Text';
import type { TabParams } from '../navigation';
import { useTextScale } from '../theme/textScale';
import { BAR_TEXT_SCALE, CONTENT_WIDTH, radius, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

const ICONS: Record<keyof TabParams, Glyph> = { Home: Aperture, Templates: Stamp, Projects: Film, Settings };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  // Enlarged, the longest name needs more than an equal share.
  const flexBasis = useTextScale() > 1 ? 'auto' : 0;
  return (
    <View style={[styles.bar, { borderColor: palette.hairline, paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const chosen = index === state.index;
          const tone = chosen ? 'accentText' : 'muted';
          const fill = chosen ? palette.accentWash : undefined;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={chosen}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, { flexBasis }]}
            >
              {({ pressed }) => (
                <>
                  <View style={[styles.pill, { backgroundColor: pressed ? palette.pressed : fill }]}>
                    <Icon icon={ICONS[name]} tone={tone} />
                  </View>
                  <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                    {t(`tabs.${name}`)}
                  </Text>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: CONTENT_WIDTH },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  pill: { paddingVertical: space.xs, paddingHorizontal: space.lg, borderRadius: radius.pill, overflow: 'hidden' },
});
