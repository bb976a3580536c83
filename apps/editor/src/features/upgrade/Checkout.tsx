import { cardOf } from '@video-stamp/model';
import { createRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { FailureReason } from '../../data/payments/PaymentService';
import { purchases } from '../../stores/purchases';
import { Benefits } from './Benefits';
import { CardFields, type CardInputs } from './CardFields';
import { CardFormStore } from './CardFormStore';
import { Frames } from './Frames';
import { Offer } from './Offer';
import { Page } from './Page';
import { useProduct } from './useProduct';
import { useRequest } from './useRequest';

/** No retry cures these, so they are said before anything is typed. */
const FAULTS_OF_THE_BUILD: readonly FailureReason[] = ['no-backend', 'insecure-backend'];

export function Checkout(): ReactElement {
  const { t } = useTranslation(['upgrade', 'common']);
  const [price, reloadPrice] = useProduct();
  const [form] = useState(() => new CardFormStore());
  const [inputs] = useState<CardInputs>(() => ({ number: createRef(), expiry: createRef(), cvc: createRef() }));
  const { state, run } = useRequest();

  const submit = (): void => {
    const faulty = form.judge();
    if (faulty) return inputs[faulty].current?.focus();
    Keyboard.dismiss();
    if (price.status === 'failed') reloadPrice();
    void run(() => purchases.buy(cardOf(form.values)));
  };

  const blocked = price.status === 'failed' && FAULTS_OF_THE_BUILD.includes(price.reason) ? price.reason : undefined;
  const failure = state.status === 'failed' ? state.reason : blocked;
  const busy = state.status === 'busy';
  const action = t(failure === 'timeout' ? 'common:retry' : 'purchase');
  const foot = (
    <>
      {state.status === 'declined' && (
        <Banner
          kind="error"
          text={t('declined', { reason: state.code ? t(`declines.${state.code}`) : state.message })}
        />
      )}
      {failure === 'timeout' && <Banner kind="warning" text={t('unanswered')} />}
      {failure && failure !== 'timeout' && <Banner kind="error" text={t(`failures.${failure}`)} />}
      <Button
        variant="primary"
        label={busy ? t('purchasing') : action}
        busy={busy}
        disabled={blocked !== undefined}
        onPress={submit}
      />
    </>
  );
  return (
    <Page foot={foot}>
      <Frames />
      <Offer price={price} onReload={reloadPrice} />
      <Benefits />
      <CardFields form={form} inputs={inputs} locked={busy} onSubmit={submit} />
    </Page>
  );
}
