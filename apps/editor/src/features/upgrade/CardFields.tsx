import { cardBrand, type CardField } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useTextScale } from '../../theme/textScale';
import { space } from '../../theme/tokens';
import type { CardFormStore } from './CardFormStore';
import { CardInput } from './CardInput';

export type CardInputs = Record<CardField, RefObject<TextInput | null>>;

type Props = { form: CardFormStore; inputs: CardInputs; locked: boolean; onSubmit(): void };

export const CardFields = observer(function CardFields({ form, inputs, locked, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('upgrade');
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: 3 * space.xxl * useTextScale() };
  const shared = (field: CardField) => ({ form, field, input: inputs[field], readOnly: locked }) as const;
  const leadsTo = (next: CardField) =>
    ({ returnKeyType: 'next', onSubmitEditing: () => inputs[next].current?.focus(), blurOnSubmit: false }) as const;
  return (
    <View style={styles.fields}>
      <View style={styles.head}>
        <Text role="heading" variant="eyebrow" tone="muted" style={styles.brand}>
          {cardBrand(form.values.number).name ?? t('card.heading')}
        </Text>
        <Button compact label={t('card.fill')} disabled={locked} onPress={form.fillInTestCard} />
      </View>
      <Banner kind="info" text={t('card.sandbox')} />
      <CardInput
        {...shared('number')}
        {...leadsTo('expiry')}
        label={t('card.number')}
        aria-label={t('card.numberName')}
      />
      <View style={styles.pair}>
        <View style={half}>
          <CardInput
            {...shared('expiry')}
            {...leadsTo('cvc')}
            label={t('card.expiry')}
            placeholder={t('card.expiryShape')}
          />
        </View>
        <View style={half}>
          <CardInput {...shared('cvc')} label={t('card.cvc')} onSubmitEditing={onSubmit} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fields: { gap: space.md },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  brand: { flexGrow: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
