import { useNavigation } from '@react-navigation/native';
import Image from 'lucide-react-native/icons/image';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Type from 'lucide-react-native/icons/type';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextSheet } from '../../editing/design/TextSheet';
import { Panel } from '../../editing/Panel';
import { problemText } from '../../i18n';
import { picker } from '../../platform/picker';
import { useTemplates } from '../../stores/useTemplates';
import { space } from '../../theme/tokens';
import { SaveTemplate } from './SaveTemplate';
import { TemplateStrip } from './TemplateStrip';
import type { WatermarkStore } from './WatermarkStore';

/** What the mark shows: a text, an image, a new design or a template. */
export const MarkPanel = observer(function MarkPanel({ mark }: { mark: WatermarkStore }): ReactElement {
  const { t } = useTranslation(['watermark', 'common']);
  const navigation = useNavigation();
  const all = useTemplates();
  const { problem, templateId } = mark;
  const sources = [
    { icon: Type, label: t(mark.isText ? 'editText' : 'text'), onPress: mark.startTyping },
    { icon: Image, label: t('image'), busy: mark.readingImage, onPress: () => void mark.chooseImage() },
    {
      icon: PenTool,
      label: t('design'),
      onPress: () => navigation.navigate('Designer', { forProjectId: mark.editor.project.id }),
    },
  ];
  const settings = { label: t('common:openSettings'), onPress: () => void picker.openSettings() };
  return (
    <Panel>
      {problem && (
        <Banner
          kind="error"
          text={problemText(problem)}
          action={problem.code === 'photos-denied' ? settings : undefined}
        />
      )}
      {!mark.exists && !problem && <Text style={styles.start}>{t('start')}</Text>}
      <View style={styles.sources}>
        {sources.map((source, index) => (
          <Button key={index} compact {...source} style={styles.source} />
        ))}
      </View>
      {all && <TemplateStrip all={all} chosenId={templateId} onChoose={(id) => void mark.applyTemplate(id)} />}
      {mark.exists && <SaveTemplate mark={mark} origin={all?.find(({ id }) => id === templateId)} />}
      {mark.typing && <TextSheet initialText={mark.words?.text ?? ''} onChange={mark.type} onClose={mark.stopTyping} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  start: { textAlign: 'center' },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  source: { flexGrow: 1, paddingHorizontal: space.sm },
});
