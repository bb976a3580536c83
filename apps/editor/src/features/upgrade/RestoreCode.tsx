import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Print } from '../../components/Print';
import { Text } from '../../components/Text';
import { onStage, space } from '../../theme/tokens';

export function RestoreCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('upgrade');
  const [copied, setCopied] = useState<boolean>();
  const copy = (): void => void setStringAsync(code).then(setCopied, () => setCopied(false));
  return (
    <View style={styles.group}>
      <Print style={styles.print}>
        <Text variant="eyebrow" maxFontSizeMultiplier={1.4} style={styles.name}>
          {t('receipt.code')}
        </Text>
        <Text selectable testID="restore-code" variant="title" style={styles.code}>
          {code}
        </Text>
      </Print>
      <Text variant="caption" tone="muted">
        {t('receipt.codeUse')}
      </Text>
      <Button
        compact
        icon={copied ? Check : Copy}
        label={t(copied ? 'receipt.copied' : 'receipt.copy')}
        onPress={copy}
      />
      {copied === false && <Banner kind="error" text={t('receipt.copyFailed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  print: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg, paddingHorizontal: space.sm },
  name: { color: onStage.muted, textAlign: 'center' },
  code: { color: onStage.accent, textAlign: 'center' },
});
