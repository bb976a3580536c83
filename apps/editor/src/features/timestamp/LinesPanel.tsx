import { MAX_NOTE_LENGTH, timeChange } from '@video-stamp/model';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/controls/TextField';
import { Toggle } from '../../components/controls/Toggle';
import { Note } from '../../editing/Note';
import { Panel } from '../../editing/Panel';
import { space } from '../../theme/tokens';
import type { TimestampStore } from './TimestampStore';

const SWITCHES = ['showCoordinates', 'showName', 'showCounter', 'markChanged'] as const;

/** What the stamp says under the time. */
export const LinesPanel = observer(function LinesPanel({ stamp }: { stamp: TimestampStore }): ReactElement {
  const { t } = useTranslation('timestamp');
  const { style, editor } = stamp;
  const missing = Platform.OS === 'android' ? 'noCoordinatesInLibrary' : 'noCoordinates';
  const remarks = [
    style.showCoordinates && t(`lines.${editor.info.hasLocation ? 'coordinatesShow' : missing}`),
    style.showCounter && !editor.batch && editor.project.sources.length === 1 && t('lines.noCounter'),
    style.markChanged && !timeChange(style, stamp.capture) && t('lines.notChanged'),
  ].filter(Boolean);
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
      <View style={styles.switches}>
        {SWITCHES.map((field) => (
          <View key={field} style={styles.switch}>
            <Toggle
              label={t(`lines.${field}`)}
              value={style[field] ?? false}
              onChange={(on) => stamp.setStyle({ [field]: on || undefined })}
            />
          </View>
        ))}
      </View>
      {remarks.length > 0 && <Note text={remarks.join(' ')} />}
      <Button compact variant="quiet" icon={RotateCcw} label={t('lines.plain')} onPress={stamp.makePlain} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  switches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  switch: { flexBasis: '45%', flexGrow: 1 },
});
