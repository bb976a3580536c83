import { BLUR_RADIUS_RANGE, BRUSH_WIDTH_RANGE, clamp, MAX_BLURS, type BlurLayer } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_INKS } from '../../components/controls/inks';
import { Slider } from '../../components/controls/Slider';
import { Swatches } from '../../components/controls/Swatches';
import { Note } from '../../editing/Note';
import { BlurPlace } from './BlurPlace';
import type { BlurStore } from './BlurStore';
import { Selected } from './Selected';

const RANGES = { radius: BLUR_RADIUS_RANGE, width: BRUSH_WIDTH_RANGE };

type LengthProps = { store: BlurStore; name: keyof typeof RANGES; value: number; onChange(value: number): void };

function Length({ store, name, value, onChange }: LengthProps): ReactElement {
  const { t } = useTranslation('image');
  const whole = Math.round(value);
  return (
    <Slider
      label={t(`blur.${name}`)}
      // A crop can take a length past its range.
      value={clamp(whole, RANGES[name].min, RANGES[name].max)}
      valueText={String(whole)}
      {...RANGES[name]}
      onChange={onChange}
      onSettle={store.editor.settle}
    />
  );
}

export const BrushSettings = observer(function BrushSettings({ store }: { store: BlurStore }): ReactElement {
  const { t } = useTranslation('image');
  const style = (
    <>
      <Length
        store={store}
        name="radius"
        value={store.brush.radius}
        onChange={(radius) => store.setBrush({ radius })}
      />
      <Length store={store} name="width" value={store.brush.width} onChange={(width) => store.setBrush({ width })} />
      <Note text={store.full ? t('blur.full', { most: MAX_BLURS }) : t('blur.brushHint')} />
    </>
  );
  return <Selected title={t('blur.shapes.brush')} pages={{ style }} onDone={() => store.select(null)} />;
});

export function BlurSettings({ store, blur }: { store: BlurStore; blur: BlurLayer }): ReactElement {
  const { t } = useTranslation('image');
  const style = (
    <>
      {blur.shape === 'box' ? (
        <Swatches
          label={t('blur.colour')}
          inks={TEXT_INKS}
          value={blur.color}
          // A mixed colour loses its opacity, since nothing may show through a box.
          onChange={(color) => store.adjust({ ...blur, color: color.slice(0, '#rrggbb'.length) })}
          onSettle={store.editor.settle}
        />
      ) : (
        <Length
          store={store}
          name="radius"
          value={blur.radius}
          onChange={(radius) => store.adjust({ ...blur, radius })}
        />
      )}
      {blur.shape === 'brush' && (
        <Length store={store} name="width" value={blur.width} onChange={(width) => store.adjust({ ...blur, width })} />
      )}
      <Note text={t(blur.shape === 'box' ? 'blur.boxHint' : 'blur.safe')} />
    </>
  );
  const pages = blur.shape === 'whole' ? { style } : { style, move: <BlurPlace store={store} blur={blur} /> };
  return (
    <Selected title={t('blur.names.whole')} pages={pages} onRemove={store.remove} onDone={() => store.select(null)} />
  );
}
