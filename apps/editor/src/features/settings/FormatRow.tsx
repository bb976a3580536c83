import { deviceZone, formatMoment, instant, isPreset, PRESET_FORMATS, type StampZone } from '@video-stamp/model';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FORMAT_NAMES } from '../../components/controls/formatNames';
import { PatternSheet } from '../../components/controls/PatternSheet';
import { useLanguage } from '../../i18n/language';
import { ChoiceRow } from './ChoiceRow';

const OWN = 'own';

type Props = { format: string; zone: StampZone; onChange(format: string): void };

/** The default format, with the present time as its sample. */
export function FormatRow({ format, zone, onChange }: Props): ReactElement {
  const { t } = useTranslation(['settings', 'timestamp']);
  const language = useLanguage();
  const [example] = useState(() => instant(Date.now()));
  /** The pattern being written. It is saved when its sheet closes. */
  const [draft, setDraft] = useState<string | null>(null);
  const isOwn = !isPreset(format);
  const sampleOf = (pattern: string): string => formatMoment(example, pattern, zone, deviceZone, language);
  const own = t('timestamp:pattern.title');
  return (
    <>
      <ChoiceRow
        name={t('format')}
        value={isOwn ? OWN : format}
        onChange={(value) => (value === OWN ? setDraft(format) : onChange(value))}
        options={[
          ...PRESET_FORMATS.map((value) => ({
            value,
            label: sampleOf(value),
            hint: t(`timestamp:formats.${FORMAT_NAMES[value]}`),
          })),
          { value: OWN, label: isOwn ? sampleOf(format) : own, hint: isOwn ? format : t('patternHint') },
        ]}
      />
      {draft !== null && (
        <PatternSheet
          dims
          format={format}
          example={example}
          zone={zone}
          onChange={setDraft}
          onClose={() => {
            onChange(draft);
            setDraft(null);
          }}
        />
      )}
    </>
  );
}
