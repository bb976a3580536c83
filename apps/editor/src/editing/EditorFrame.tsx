import { useNavigation } from '@react-navigation/native';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { useTrayHeight } from '../components/controls/useTrayHeight';
import { Header } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { space } from '../theme/tokens';
import type { EditorStore } from './EditorStore';
import { PanelScroll } from './PanelScroll';
import { Stage } from './stage/Stage';
import { ToolRow, type Tool } from './ToolRow';
import { Unsaved } from './Unsaved';

type Props = {
  editor: EditorStore;
  tools: readonly Tool[];
  /** False while the edit lacks something. The tool that can supply it should warn. */
  canExport: boolean;
};

/** What every editor looks like: undo, redo and Export above the stage, and one panel over a row of tools. */
export const EditorFrame = observer(function EditorFrame({ editor, tools, canExport }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const height = useTrayHeight();
  const [chosen, setChosen] = useState(0);

  const finishTyping = (): void => {
    Keyboard.dismiss();
    editor.settle();
  };
  const choose = (index: number): void => {
    finishTyping();
    setChosen(index);
  };
  const openExport = async (): Promise<void> => {
    finishTyping();
    // Export reads the project from the database.
    if (await editor.save()) navigation.navigate('Export', { projectId: editor.project.id });
  };

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <Header>
          <IconButton icon={Undo2} label={t('undo')} disabled={!editor.canUndo} onPress={editor.undo} />
          <IconButton icon={Redo2} label={t('redo')} disabled={!editor.canRedo} onPress={editor.redo} />
          <Button
            compact
            variant="primary"
            label={t('export')}
            disabled={!canExport}
            onPress={() => void openExport()}
            style={styles.export}
          />
        </Header>
        <View style={styles.fill}>
          <Stage source={editor.project.sources[0]} edit={editor.edit} onPlace={editor.place} />
          <Unsaved editor={editor} />
        </View>
        <View style={[styles.tray, { height }]}>
          <PanelScroll key={chosen} label={tools[chosen]?.label}>
            {tools[chosen]?.panel}
          </PanelScroll>
          <ToolRow tools={tools} chosen={chosen} onChoose={choose} />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  export: { marginLeft: space.sm },
  // It gives way only when a keyboard leaves the stage no room at all.
  tray: { flexShrink: 1 },
});
