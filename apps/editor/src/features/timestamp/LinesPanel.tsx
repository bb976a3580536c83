import { MAX_NOTE_LENGTH, timeChange } from '@video-stamp/model';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/controls/TextField';
import { Toggle } from '../../components/controls/Toggle';
import { lastStyle } from '../../data/lastStyle';
import { Panel } from '../../editing/Panel';
import type { TimestampStore } from './TimestampStore';

const SWITCHES = ['showCoordinates', 'showName', 'showCounter', 'markChanged'] as const;

/** What the stamp says under the time. */
export const LinesPanel = observer(function LinesPanel({ stamp }: { stamp: TimestampStore }): ReactElement {
  const { t } = useTranslation('timestamp');
  const { style, editor } = stamp;
  const lastNote = lastStyle.stamp?.style.note || undefined;
  const missing = Platform.OS === 'android' ? 'noCoordinatesInLibrary' : 'noCoordinates';
  const hints = {
    showCoordinates: t(`lines.${editor.info.hasLocation ? 'coordinatesShow' : missing}`),
    showName: undefined,
    showCounter: !editor.batch && editor.project.sources.length === 1 ? t('lines.noCounter') : undefined,
    markChanged: timeChange(style, stamp.capture) ? undefined : t('lines.notChanged'),
  };
  return (
    <Panel>
      <TextField
        label={t('lines.note')}
        placeholder={t('lines.noteExample')}
        maxLength={MAX_NOTE_LENGTH}
        value={style.note ?? ''}
        onChange={(note) => stamp.adjustStyle({ note: note || undefined })}
        onSettle={editor.settle}
      />
      {lastNote && !style.note && (
        <Button
          compact
          icon={Plus}
          label={t('lines.lastNote', { note: lastNote })}
          onPress={() => stamp.setStyle({ note: lastNote })}
        />
      )}
      <View>
        {SWITCHES.map((field) => (
          <Toggle
            key={field}
            label={t(`lines.${field}`)}
            hint={style[field] ? hints[field] : undefined}
            value={style[field] ?? false}
            onChange={(on) => stamp.setStyle({ [field]: on || undefined })}
          />
        ))}
      </View>
      <Button compact variant="quiet" icon={RotateCcw} label={t('lines.plain')} onPress={stamp.makePlain} />
    </Panel>
  );
});
