import { selfTestVerdict } from '@video-stamp/model';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/controls/Sheet';
import { Print } from '../../components/Print';
import { Text } from '../../components/Text';
import { selfTestStore } from '../../stores/selfTest';
import { onStage, space } from '../../theme/tokens';
import { SettingRow } from './SettingRow';

/** How this device did in the self-test, and its report. */
export const SelfTestRow = observer(function SelfTestRow(): ReactElement {
  const { t } = useTranslation('settings');
  const [open, setOpen] = useState(false);
  const [copied, setCopied] = useState<boolean>();
  const { text, state } = selfTestStore;
  const found = state.report ? selfTestVerdict(state.report) : 'none';
  const status = state.running > 0 ? 'running' : state.problem ? 'unfinished' : found;
  const copy = (): void => void setStringAsync(text ?? '').then(setCopied, () => setCopied(false));
  function run(): void {
    setCopied(undefined);
    void selfTestStore.run();
  }
  function show(): void {
    setCopied(undefined);
    setOpen(true);
    if (status === 'none') run();
  }
  return (
    <>
      <SettingRow name={t('selfTest.name')} value={t(`selfTest.status.${status}`)} onPress={show} />
      {open && (
        <Sheet dims title={t('selfTest.name')} onClose={() => setOpen(false)}>
          <Text role="status">{t(`selfTest.meaning.${status}`)}</Text>
          {copied === false && <Banner kind="error" text={t('selfTest.copyFailed')} />}
          <ButtonRow>
            <Button label={t('selfTest.run')} busy={status === 'running'} onPress={run} />
            <Button
              icon={copied ? Check : Copy}
              label={t(copied ? 'selfTest.copied' : 'selfTest.copy')}
              disabled={text === null || status === 'running'}
              onPress={copy}
            />
          </ButtonRow>
          {text !== null && (
            <Print style={styles.print}>
              <Text selectable testID="self-test-report" variant="caption" style={styles.report}>
                {text}
              </Text>
            </Print>
          )}
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  print: { padding: space.md },
  report: { color: onStage.muted },
});
