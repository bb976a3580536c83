import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { entitlementStore } from '../../stores/entitlement';
import { radius, space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** Free or Pro. It leads to Upgrade either way, since that screen also restores a purchase and shows its receipt. */
export const PlanRow = observer(function PlanRow(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const palette = usePalette();
  const plan = entitlementStore.value.isPro ? 'pro' : 'free';
  return (
    <Pressable
      role="button"
      aria-label={t(`plan.${plan}`)}
      accessibilityHint={t(`plan.${plan}Hint`)}
      onPress={() => navigation.navigate('Upgrade')}
      style={({ pressed }) => [
        styles.row,
        { borderColor: palette.hairline },
        pressed && { backgroundColor: palette.pressed },
      ]}
    >
      <View style={[styles.badge, { backgroundColor: palette.accentWash }]}>
        <Icon icon={plan === 'pro' ? BadgeCheck : Sparkles} tone="accentText" />
      </View>
      <View style={styles.words}>
        <Text variant="title">{t(`plan.${plan}`)}</Text>
        <Text variant="caption" tone="muted">
          {t(`plan.${plan}Hint`)}
        </Text>
      </View>
      <Icon icon={ChevronRight} size="sm" tone="muted" />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  badge: { width: TARGET, height: TARGET, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
});
