import { paragraphs, type LicenceNotice } from 'licence-notices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/controls/Sheet';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';

export function LicenceSheet({ notice, onClose }: { notice: LicenceNotice; onClose(): void }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Sheet dims title={notice.name} onClose={onClose}>
      {/* It takes the focus, so that a keyboard can scroll it. */}
      <View tabIndex={0} style={styles.text}>
        <Text selectable variant="caption">
          {t('licences.source', { address: notice.source })}
        </Text>
        {notice.text.map((paragraph, index) => (
          <Text key={index} variant="caption" tone="muted">
            {paragraphs[paragraph]}
          </Text>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { gap: space.md } });
