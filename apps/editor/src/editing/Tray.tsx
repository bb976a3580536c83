import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIDE_TRAY_WIDTH, type TrayPlace } from '../components/controls/tray';
import { useKeyboardShown } from '../components/controls/useKeyboardShown';
import { CONTENT_WIDTH } from '../theme/tokens';
import { PanelScroll } from './PanelScroll';
import type { Tool } from './tool';
import { ToolRow } from './ToolRow';

type Props = {
  place: TrayPlace;
  /** The height of a sheet that lies over it. */
  cover: number | null;
  /** Shows only the row of tools. */
  folded: boolean;
  tools: readonly Tool[];
  tool: Tool | undefined;
  onChoose(id: string): void;
};

/** One tool's panel over the row of tools. The row gives its room to the picture while the keyboard is up. */
export function Tray({ place, cover, folded, tools, tool, onChoose }: Props): ReactElement {
  const typing = useKeyboardShown();
  const [rowHeight, setRowHeight] = useState(0);
  const height = cover ?? (folded ? undefined : place.height - (typing ? rowHeight : 0));
  const panel = tool?.scrollsItself ? (
    tool.panel
  ) : (
    <PanelScroll key={tool?.id} label={tool?.label}>
      {tool?.panel}
    </PanelScroll>
  );
  return (
    <View style={place.beside ? styles.beside : [styles.under, { height }]}>
      {!folded && (
        <View style={[styles.panel, place.beside && { maxHeight: SIDE_PANEL_SHARE * place.height }]}>{panel}</View>
      )}
      {!typing && (
        <View onLayout={({ nativeEvent }) => setRowHeight(nativeEvent.layout.height)}>
          <ToolRow tools={tools} chosenId={folded ? undefined : tool?.id} onChoose={onChoose} />
        </View>
      )}
    </View>
  );
}

/** Beside the stage a panel has more height than its rows could fill. */
const SIDE_PANEL_SHARE = 1.5;

const styles = StyleSheet.create({
  // It gives way only when a keyboard leaves the stage no room at all.
  under: { flexShrink: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  // The tools lead, at the top, since no thumb rests at the bottom of a wide window.
  beside: { width: SIDE_TRAY_WIDTH, flexDirection: 'column-reverse', justifyContent: 'flex-end' },
  panel: { flex: 1 },
});
