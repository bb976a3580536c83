import {
  deviceZone,
  formatMoment,
  formatProblem,
  instant,
  ISO_FORMAT,
  type Moment,
  type StampZone,
} from '@video-stamp/model';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { problemText } from '../../i18n';
import { useLanguage } from '../../i18n/language';
import { space } from '../../theme/tokens';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

type Props = {
  format: string;
  /** The time in the sample. Without one, it shows the present. */
  example: Moment | null;
  zone: StampZone;
  dims?: boolean;
  /** Gets each pattern that is valid. While the typed one is not, it gets the format that the sheet opened with. */
  onChange(format: string): void;
  onClose(): void;
};

/** Where users write a date pattern of their own. */
export function PatternSheet({ format, example, zone, dims, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation('timestamp');
  const language = useLanguage();
  const [opened] = useState(() => ({ format, now: instant(Date.now()) }));
  const [typed, setTyped] = useState(format === ISO_FORMAT ? 'YYYY-MM-DDTHH:mm:ssZ' : format);
  const problem = formatProblem(typed);
  return (
    <Sheet dims={dims} title={t('pattern.title')} onClose={onClose}>
      <Text role="status" variant="title" tone={problem ? 'muted' : 'accentText'} style={styles.sample}>
        {problem ? t('pattern.noSample') : formatMoment(example ?? opened.now, typed, zone, deviceZone, language)}
      </Text>
      <TextField
        label={t('pattern.field')}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        value={typed}
        error={problem ? problemText(problem) : undefined}
        onChange={(text) => {
          setTyped(text);
          onChange(formatProblem(text) ? opened.format : text);
        }}
      />
      <View style={styles.key}>
        {Object.entries(t('pattern.key', { returnObjects: true })).map(([letters, meaning]) => (
          <Text key={letters} variant="caption" tone="muted" style={styles.entry}>
            <Text variant="label">{letters}</Text> {meaning}
          </Text>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sample: { textAlign: 'center' },
  key: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  entry: { minWidth: '33%', maxWidth: '100%', paddingRight: space.sm },
});
