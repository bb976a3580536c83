import { cardBrand, retypeCardField, type CardField, type Typed } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, useRef, useState, type ComponentProps, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../components/controls/TextField';
import { caretAfter, moveCaret } from '../../platform/caret';
import type { CardFormStore } from './CardFormStore';

const AUTOFILL = { number: 'cc-number', expiry: 'cc-exp', cvc: 'cc-csc' } as const;

type Props = Omit<ComponentProps<typeof TextField>, 'value' | 'onChange' | 'ref'> & {
  form: CardFormStore;
  field: CardField;
  input: RefObject<TextInput | null>;
};

/** A field of the card, whose digits are grouped as they are typed. */
export const CardInput = observer(function CardInput({ form, field, input, ...rest }: Props): ReactElement {
  const { t } = useTranslation('upgrade');
  const edit = useRef<ReturnType<typeof caretAfter>>({});
  const [regrouped, setRegrouped] = useState<Typed | null>(null);
  // Replacing an input's text sends its caret to the end.
  useLayoutEffect(() => {
    if (regrouped && input.current) moveCaret(input.current, regrouped.caret);
  }, [regrouped, input]);

  const value = form.values[field];
  const fault = form.fault(field);
  const change = (text: string): void => {
    const { caret = text.length, forwards } = edit.current;
    const typed = retypeCardField(field, value, { text, caret, forwards });
    form.change(field, typed.text);
    setRegrouped(typed.text === text ? null : typed);
  };
  return (
    <TextField
      ref={input}
      value={value}
      error={fault && t(`faults.${fault}`, { digits: cardBrand(form.values.number).cvcLength })}
      inputMode="numeric"
      autoComplete={AUTOFILL[field]}
      autoCorrect={false}
      onEdit={(event) => (edit.current = caretAfter(event))}
      onChange={change}
      onSettle={() => form.leave(field)}
      {...rest}
    />
  );
});
