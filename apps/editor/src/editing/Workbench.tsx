import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { TrayContext, useTrayPlace } from '../components/controls/tray';
import { Header } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { space } from '../theme/tokens';
import type { Tool } from './tool';
import { Tray } from './Tray';

type Steps = { canUndo: boolean; canRedo: boolean; undo(): void; redo(): void; settle(): void };

type Props = {
  steps: Steps;
  /** The screen's main action. */
  action: { label: string; disabled: boolean; onPress(): void };
  tools: readonly Tool[];
  tool: Tool | undefined;
  onChoose(id: string): void;
  /** The stage. */
  children: ReactNode;
};

const UndoRedo = observer(function UndoRedo({ steps }: Pick<Props, 'steps'>): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <>
      <IconButton icon={Undo2} label={t('undo')} disabled={!steps.canUndo} onPress={steps.undo} />
      <IconButton icon={Redo2} label={t('redo')} disabled={!steps.canRedo} onPress={steps.redo} />
    </>
  );
});

/** Undo, redo and the main action above a stage, and one panel over a row of tools. */
export function Workbench(props: Props): ReactElement {
  const { steps, action, tools, tool, onChoose, children } = props;
  const { t } = useTranslation('editor');
  const { top } = useSafeAreaInsets();
  const place = useTrayPlace();
  const [cover, onCover] = useState<number | null>(null);
  // Kept by tool, so that the panel comes back when a touch on the picture chooses another.
  const [foldedId, setFoldedId] = useState<string | null>(null);
  if (foldedId !== null && foldedId !== tool?.id) setFoldedId(null);
  const folded = !place.beside && foldedId !== null;

  const finishTyping = (): void => {
    Keyboard.dismiss();
    steps.settle();
  };
  const choose = (id: string): void => {
    finishTyping();
    setFoldedId(null);
    onChoose(id);
  };
  const fold = (): void => {
    finishTyping();
    setFoldedId(folded || !tool ? null : tool.id);
  };
  const act = (): void => {
    finishTyping();
    action.onPress();
  };

  return (
    <Screen wide>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <Header>
          {!place.beside && (
            <IconButton icon={folded ? Minimize : Maximize} label={t(folded ? 'unfold' : 'fold')} onPress={fold} />
          )}
          <UndoRedo steps={steps} />
          <Button compact variant="primary" inBar {...action} onPress={act} style={styles.action} />
        </Header>
        <TrayContext value={{ ...place, onCover }}>
          <View style={[styles.fill, place.beside && styles.row]}>
            <View style={styles.fill}>{children}</View>
            <Tray place={place} cover={cover} folded={folded} tools={tools} tool={tool} onChoose={choose} />
          </View>
        </TrayContext>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  action: { marginLeft: space.xs },
});
