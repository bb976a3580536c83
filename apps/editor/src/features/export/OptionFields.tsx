import {
  mayExportAt,
  needsAppMark,
  QUALITIES,
  type ExportOptions,
  type OutputFormat,
  type Resolution,
} from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Choice } from '../../components/controls/Choice';
import { Toggle } from '../../components/controls/Toggle';
import { UpgradePrompt, type UpgradeReason } from '../../components/UpgradePrompt';
import { entitlementStore } from '../../stores/entitlement';
import { Facts } from './Facts';
import type { Forecast } from './forecast';
import { sizeText } from './words';

type Props = {
  options: ExportOptions;
  onChoose(patch: Partial<ExportOptions>): void;
  forecast: Pick<Forecast, 'bytes' | 'resolutions' | 'hasLocation' | 'printsLocation'>;
  formats: readonly OutputFormat[];
  /** What the export will be, apart from its format and size. */
  facts: readonly string[];
};

/** The options of any export, of one file or many, with the way to Pro for those that need it. */
export const OptionFields = observer(function OptionFields({
  options,
  onChoose,
  forecast,
  formats,
  facts,
}: Props): ReactElement {
  const { t } = useTranslation(['exporting', 'limits']);
  const [prompt, setPrompt] = useState<UpgradeReason | null>(null);
  const { bytes, resolutions, hasLocation } = forecast;
  const lossless = formats.every((format) => format === 'png' || format === 'gif');
  const unkept = forecast.printsLocation ? 'locationPrinted' : 'locationDropped';
  const isLocked = (resolution: Resolution): boolean => !mayExportAt(entitlementStore.value, resolution);
  const chooseResolution = (resolution: Resolution): void => {
    onChoose({ resolution });
    if (isLocked(resolution)) setPrompt('resolution');
  };
  return (
    <>
      <Facts
        facts={[...facts, t('estimate', { format: formats.join(', ').toUpperCase(), size: sizeText(t, bytes) })]}
      />
      {resolutions.length > 1 && (
        <Choice
          label={t('resolution.label')}
          options={resolutions.map((value) => ({
            value,
            label: t(`resolution.${value}`),
            tag: isLocked(value) ? t('limits:pro') : undefined,
          }))}
          value={options.resolution}
          onChange={chooseResolution}
        />
      )}
      {!lossless && (
        <Choice
          label={t('quality.label')}
          options={QUALITIES.map((value) => ({ value, label: t(`quality.${value}`) }))}
          value={options.quality}
          onChange={(quality) => onChoose({ quality })}
        />
      )}
      {hasLocation && (
        <Toggle
          label={t('keepLocation')}
          hint={t(options.keepLocation ? 'locationKept' : unkept)}
          value={options.keepLocation}
          onChange={(keepLocation) => onChoose({ keepLocation })}
        />
      )}
      {needsAppMark(entitlementStore.value) && (
        <Banner
          kind="info"
          text={t('limits:marked')}
          action={{ label: t('limits:removeMark'), onPress: () => setPrompt('mark') }}
        />
      )}
      {prompt && <UpgradePrompt reason={prompt} onClose={() => setPrompt(null)} />}
    </>
  );
});
