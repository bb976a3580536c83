import { MAX_TEXT_LENGTH } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/controls/Sheet';
import { TextField } from '../../components/controls/TextField';
import type { DesignerStore } from './DesignerStore';

/** Open while a text is typed. The canvas above shows each letter. */
export const TextSheet = observer(function TextSheet({ designer }: { designer: DesignerStore }): ReactElement | null {
  const { t } = useTranslation('designer');
  const { typing, chosen } = designer;
  if (!typing || chosen?.layer.kind !== 'text') return null;
  const { id, layer } = chosen;
  return (
    <Sheet title={t('layers.edit')} onClose={designer.finishTyping}>
      <View style={styles.field}>
        <TextField
          autoFocus
          selectTextOnFocus
          multiline
          numberOfLines={4}
          returnKeyType="default"
          maxLength={MAX_TEXT_LENGTH}
          label={t('layers.text')}
          placeholder={t('layers.placeholder')}
          value={layer.text}
          onChange={(text) => designer.adjustContent(id, { ...layer, text })}
        />
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
