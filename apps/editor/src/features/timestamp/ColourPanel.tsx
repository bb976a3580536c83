import { isDarkInk } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INKS, TEXT_INKS } from '../../components/controls/inks';
import { Named } from '../../components/controls/Named';
import { Swatches } from '../../components/controls/Swatches';
import { Toggle } from '../../components/controls/Toggle';
import { Panel } from '../../editing/Panel';
import type { TimestampStore } from './TimestampStore';

const BOX_INKS = ['smoke', 'black', 'white', 'yellow', 'red', 'blue'] as const;

export const ColourPanel = observer(function ColourPanel({ stamp }: { stamp: TimestampStore }): ReactElement {
  const { t } = useTranslation('timestamp');
  const { style, editor } = stamp;
  const legibleBox = isDarkInk(style.color) ? INKS.white : INKS.smoke;
  return (
    <Panel>
      <View>
        <Named name={t('textColour')}>
          <Swatches
            label={t('textColour')}
            inks={TEXT_INKS}
            value={style.color}
            onChange={(color) => stamp.adjustStyle({ color })}
            onSettle={editor.settle}
          />
        </Named>
        <Toggle label={t('shadow')} value={style.shadow} onChange={(shadow) => stamp.setStyle({ shadow })} />
      </View>
      <View>
        <Toggle
          label={t('box')}
          value={style.boxColor !== undefined}
          onChange={(on) => stamp.setStyle({ boxColor: on ? legibleBox : undefined })}
        />
        <Swatches
          label={t('boxColour')}
          inks={BOX_INKS}
          value={style.boxColor}
          onChange={(boxColor) => stamp.adjustStyle({ boxColor })}
          onSettle={editor.settle}
        />
      </View>
    </Panel>
  );
});
