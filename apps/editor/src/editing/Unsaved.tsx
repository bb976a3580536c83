import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { LeaveGuard } from '../components/LeaveGuard';
import { space } from '../theme/tokens';
import type { EditorStore } from './EditorStore';

/** Shows that a save failed, and asks before the edit is left behind. */
export const Unsaved = observer(function Unsaved({ editor }: { editor: EditorStore }): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  if (!editor.saveFailed) return null;
  return (
    <View style={styles.banner}>
      <Banner
        kind="error"
        text={t('unsaved.banner')}
        action={{ label: t('common:retry'), onPress: () => void editor.save() }}
      />
      <LeaveGuard title={t('unsaved.title')} text={t('unsaved.text')} confirmLabel={t('unsaved.leave')} />
    </View>
  );
});

const styles = StyleSheet.create({ banner: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm } });
