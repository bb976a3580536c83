import type { Template } from '@video-stamp/model';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TemplateNameDialog } from '../../components/TemplateNameDialog';
import type { WatermarkStore } from './WatermarkStore';

type Props = { mark: WatermarkStore; origin: Template | undefined };

/** Keeps the mark and its placement as a new template, or in `origin`, which it came from. */
export const SaveTemplate = observer(function SaveTemplate({ mark, origin }: Props): ReactElement {
  const { t } = useTranslation('watermark');
  const [naming, setNaming] = useState(false);
  const save = async (name: string): Promise<void> => {
    await mark.saveAsTemplate(name);
    setNaming(false);
  };
  if (mark.savedAs !== undefined && !naming)
    return <Banner kind="info" text={t('save.done', { name: mark.savedAs })} />;
  return (
    <View style={styles.row}>
      {origin && (
        <Button compact variant="quiet" label={t('save.update')} onPress={() => void mark.updateTemplate(origin)} />
      )}
      <Button
        compact
        variant="quiet"
        icon={origin ? undefined : BookmarkPlus}
        label={t(origin ? 'save.asNew' : 'save.open')}
        onPress={() => setNaming(true)}
      />
      <TemplateNameDialog visible={naming} initialName="" onSave={save} onCancel={() => setNaming(false)} />
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } });
