import { MAX_TEXT_LENGTH } from '@video-stamp/model';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/controls/Sheet';
import { TextField } from '../../components/controls/TextField';

type Props = { initialText: string; onChange(text: string): void; onClose(): void };

/** Takes a mark's words, on one line or several. The picture above shows each letter. */
export function TextSheet({ initialText, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation('watermark');
  const [text, setText] = useState(initialText);
  const change = (typed: string): void => {
    setText(typed);
    onChange(typed);
  };
  return (
    <Sheet title={t('text')} onClose={onClose}>
      <TextField
        autoFocus
        multiline
        numberOfLines={3}
        returnKeyType="default"
        maxLength={MAX_TEXT_LENGTH}
        label={t('textField')}
        placeholder={t('textExample')}
        value={text}
        onChange={change}
      />
    </Sheet>
  );
}
