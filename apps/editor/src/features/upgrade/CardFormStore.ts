import {
  CARD_FIELDS,
  cardFaults,
  EMPTY_CARD_FORM,
  testCardForm,
  type CardFault,
  type CardField,
  type CardForm,
} from '@video-stamp/model';
import { makeAutoObservable } from 'mobx';

/** The only place where a card is held. It lasts as long as the form is on screen. */
export class CardFormStore {
  values: CardForm = EMPTY_CARD_FORM;
  /** A fault shows once its field has been left, so that nobody is corrected in mid-word. */
  private readonly judged = new Set<CardField>();

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  fault(field: CardField): CardFault | undefined {
    return this.judged.has(field) ? cardFaults(this.values, new Date())[field] : undefined;
  }

  change(field: CardField, text: string): void {
    this.values = { ...this.values, [field]: text };
    this.judged.delete(field);
  }

  leave(field: CardField): void {
    if (this.values[field] !== '') this.judged.add(field);
  }

  fillInTestCard(): void {
    this.values = testCardForm(new Date());
  }

  /** Shows every fault, and gives the first field that has one. */
  judge(): CardField | undefined {
    for (const field of CARD_FIELDS) this.judged.add(field);
    return CARD_FIELDS.find((field) => this.fault(field));
  }
}
