import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { useTrayHeight } from '../components/controls/useTrayHeight';
import { Header } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { space } from '../theme/tokens';
import { PanelScroll } from './PanelScroll';
import { ToolRow, type Tool } from './ToolRow';

type Steps = { canUndo: boolean; canRedo: boolean; undo(): void; redo(): void; settle(): void };

type Props = {
  title?: string;
  steps: Steps;
  /** The screen's main action. */
  action: { label: string; disabled: boolean; onPress(): void };
  tools: readonly Tool[];
  /** By name, since tools may come and go. Without a match, it is the first. */
  chosenLabel: string | undefined;
  onChoose(label: string | undefined): void;
  /** The stage. */
  children: ReactNode;
};

/** Undo, redo and the main action above a stage, and one panel over a row of tools. */
export const Workbench = observer(function Workbench(props: Props): ReactElement {
  const { title, steps, action, tools, chosenLabel, onChoose, children } = props;
  const { t } = useTranslation('editor');
  const { top } = useSafeAreaInsets();
  const height = useTrayHeight();
  const chosen = Math.max(
    0,
    tools.findIndex(({ label }) => label === chosenLabel),
  );
  const tool = tools[chosen];

  const finishTyping = (): void => {
    Keyboard.dismiss();
    steps.settle();
  };
  const choose = (index: number): void => {
    finishTyping();
    onChoose(tools[index]?.label);
  };
  const act = (): void => {
    finishTyping();
    action.onPress();
  };

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <Header title={title}>
          <IconButton icon={Undo2} label={t('undo')} disabled={!steps.canUndo} onPress={steps.undo} />
          <IconButton icon={Redo2} label={t('redo')} disabled={!steps.canRedo} onPress={steps.redo} />
          <Button compact variant="primary" {...action} onPress={act} style={styles.action} />
        </Header>
        <View style={styles.fill}>{children}</View>
        <View style={[styles.tray, { height }]}>
          {tool?.scrollsItself ? (
            tool.panel
          ) : (
            <PanelScroll key={tool?.label} label={tool?.label}>
              {tool?.panel}
            </PanelScroll>
          )}
          <ToolRow tools={tools} chosen={chosen} onChoose={choose} />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  action: { marginLeft: space.sm },
  // It gives way only when a keyboard leaves the stage no room at all.
  tray: { flexShrink: 1 },
});
