import { useNavigation } from '@react-navigation/native';
import type { Entitlement } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Benefits } from './Benefits';
import { Frames } from './Frames';
import { Page } from './Page';
import { RestoreCode } from './RestoreCode';

function Line({ name, value }: { name: string; value: string }): ReactElement {
  const { hairline } = usePalette();
  return (
    <View style={[styles.line, { borderColor: hairline }]}>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text selectable variant="caption" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function Receipt({ entitlement, unsaved }: { entitlement: Entitlement; unsaved: boolean }): ReactElement {
  const { t, i18n } = useTranslation('upgrade');
  const navigation = useNavigation();
  const { purchasedAt, transactionId, restoreCode } = entitlement;
  const dates = new Intl.DateTimeFormat(i18n.language, { year: 'numeric', month: 'long', day: 'numeric' });
  return (
    <Page foot={<Button variant="primary" label={t('receipt.done')} onPress={() => navigation.goBack()} />}>
      {restoreCode === undefined && <Frames />}
      <View role="status">
        <Text role="heading" variant="display">
          {t('receipt.heading')}
        </Text>
        <Text tone="muted">{t('receipt.thanks')}</Text>
      </View>
      {unsaved && <Banner kind="warning" text={t('receipt.notKept')} />}
      <Benefits />
      {restoreCode !== undefined && <RestoreCode code={restoreCode} />}
      <View>
        {purchasedAt !== undefined && <Line name={t('receipt.date')} value={dates.format(purchasedAt)} />}
        {transactionId !== undefined && <Line name={t('receipt.transaction')} value={transactionId} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
  },
  value: { flexShrink: 1 },
});
