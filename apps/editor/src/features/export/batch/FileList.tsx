import { useCallback, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { space, TARGET } from '../../../theme/tokens';
import { useCalmly } from '../useCalmly';
import type { BatchExportStore } from './BatchExportStore';
import { FileRow } from './FileRow';
import type { Line } from './Row';

/**
 * What is happening and what needs the user come first, so that neither has to be found among 500 rows. With the done
 * before the waiting, the other rows keep their places, and none is built anew as the queue moves on.
 */
const ORDER: readonly Line['phase'][] = ['running', 'failed', 'unsure', 'done', 'waiting', 'left-out'];

/** More in one go would hold up a slow phone's taps. */
const ROWS_AT_ONCE = 3;

/** Small photos finish far oftener, and drawing the screen for each would take more time and memory than exporting them. */
export const BATCH_EVERY_MS = 500;

type Props = { store: BatchExportStore; children: ReactNode };

const inOrder = ({ batch }: BatchExportStore): Line[] =>
  batch.rows.map(({ line }) => line).sort((a, b) => ORDER.indexOf(a.phase) - ORDER.indexOf(b.phase));

/** The files under way take turns in the same rows. */
const keyOf = ({ row, phase }: Line, index: number): string => (phase === 'running' ? String(index) : row.item.id);

/** The files of a batch, under `children` that speak for them all. */
export function FileList({ store, children }: Props): ReactElement {
  const lines = useCalmly(store, inOrder, BATCH_EVERY_MS);
  const renderItem = useCallback(({ item }: { item: Line }) => <FileRow line={item} store={store} />, [store]);
  return (
    <>
      <ScrollView tabIndex={0} style={styles.head} contentContainerStyle={styles.overall}>
        {children}
      </ScrollView>
      <FlatList
        role="list"
        data={lines}
        keyExtractor={keyOf}
        renderItem={renderItem}
        tabIndex={0}
        windowSize={3}
        initialNumToRender={ROWS_AT_ONCE}
        maxToRenderPerBatch={ROWS_AT_ONCE}
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexGrow: 0 },
  overall: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  list: { flex: 1, minHeight: 2 * TARGET },
});
