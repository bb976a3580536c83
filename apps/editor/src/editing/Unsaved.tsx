import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { space } from '../theme/tokens';
import type { EditorStore } from './EditorStore';

/** Shows that a save failed, and asks before the edit is left behind. */
export const Unsaved = observer(function Unsaved({ editor }: { editor: EditorStore }): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(editor.saveFailed, ({ data }) => setLeaving(data.action));

  if (!editor.saveFailed) return null;
  return (
    <View style={styles.banner}>
      <Banner
        kind="error"
        text={t('unsaved.banner')}
        action={{ label: t('common:retry'), onPress: () => void editor.save() }}
      />
      {leaving && (
        <ConfirmDialog
          title={t('unsaved.title')}
          text={t('unsaved.text')}
          confirmLabel={t('unsaved.leave')}
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ banner: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm } });
