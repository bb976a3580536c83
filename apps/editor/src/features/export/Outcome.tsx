import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { gallery } from '../../platform/gallery';
import { space } from '../../theme/tokens';

const OUTCOMES = {
  saving: { icon: null, tone: 'muted', title: 'saving' },
  saved: { icon: CircleCheck, tone: 'good', title: `saved.${gallery.destination}` },
  unsaved: { icon: CircleAlert, tone: 'accentText', title: 'notSaved' },
  failed: { icon: CircleAlert, tone: 'danger', title: 'batchExport:nothing' },
} as const;

/** Where an export went. */
export function Outcome({ status, summary }: { status: keyof typeof OUTCOMES; summary: string }): ReactElement {
  const { t } = useTranslation(['exporting', 'batchExport']);
  const { icon, tone, title } = OUTCOMES[status];
  return (
    <View role="status" style={styles.outcome}>
      {icon ? <Icon icon={icon} size="xl" tone={tone} /> : <Spinner size="large" />}
      <Text variant="title" style={styles.line}>
        {t(title)}
      </Text>
      <Text variant="caption" tone="muted" style={styles.line}>
        {summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: space.xs },
  line: { maxWidth: '100%', textAlign: 'center' },
});
