import type { Template } from '@video-stamp/model';
import Copy from 'lucide-react-native/icons/copy';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { TemplatePreview } from '../../components/TemplatePreview';
import { Text } from '../../components/Text';
import { CONTENT_WIDTH, radius, space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

const ITEMS = [
  { action: 'use', icon: ImagePlus, tone: 'accentText' },
  { action: 'rename', icon: Pencil, tone: 'text' },
  { action: 'duplicate', icon: Copy, tone: 'text' },
  { action: 'export', icon: Share, tone: 'text' },
  { action: 'remove', icon: Trash, tone: 'danger' },
] as const;

export type MenuAction = (typeof ITEMS)[number]['action'];

type Props = { template: Template; onChoose(action: MenuAction): void; onClose(): void };

export function TemplateMenu({ template, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation(['templates', 'common']);
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={template.name}
      onRequestClose={onClose}
    >
      <View style={[styles.fill, { backgroundColor: palette.scrim }]}>
        <Pressable role="button" aria-label={t('common:cancel')} onPress={onClose} style={styles.outside} />
        <ScrollView
          style={[styles.tray, { backgroundColor: palette.ground, borderColor: palette.hairline }]}
          contentContainerStyle={{ paddingBottom: bottom + space.md }}
        >
          <View style={[styles.head, { borderColor: palette.hairline }]}>
            <View style={styles.picture}>
              <TemplatePreview template={template} />
            </View>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.fill}>
              {template.name}
            </Text>
          </View>
          {ITEMS.map(({ action, icon, tone }) => (
            <Pressable
              key={action}
              role="button"
              onPress={() => onChoose(action)}
              style={({ pressed }) => [styles.item, pressed && { backgroundColor: palette.pressed }]}
            >
              <Icon icon={icon} tone={tone} />
              <Text tone={tone} style={styles.fill}>
                {t(`actions.${action}`)}
              </Text>
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outside: { flex: 1, minHeight: 2 * TARGET, outlineWidth: 0 },
  tray: {
    flexGrow: 0,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingVertical: space.lg,
    borderBottomWidth: 1,
  },
  picture: { width: 68, aspectRatio: 4 / 3 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET + space.sm,
    paddingHorizontal: space.lg,
  },
});
