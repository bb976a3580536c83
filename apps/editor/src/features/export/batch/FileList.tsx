import { useCallback, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { space, TARGET } from '../../../theme/tokens';
import type { BatchExportStore } from './BatchExportStore';
import { FileRow } from './FileRow';
import type { Row } from './Row';
import { useCalmly } from './useCalmly';

/** What is happening and what needs the user come first, so that neither has to be found among 500 rows. */
const ORDER: readonly Row['phase'][] = ['running', 'failed', 'unsure', 'waiting', 'done', 'left-out'];

type Props = { store: BatchExportStore; children: ReactNode };

const inOrder = ({ batch }: BatchExportStore): Row[] =>
  ORDER.flatMap((phase) => batch.rows.filter((row) => row.phase === phase));

/** The files of a batch, under `children` that speak for them all. */
export function FileList({ store, children }: Props): ReactElement {
  const rows = useCalmly(store, inOrder);
  const renderItem = useCallback(({ item }: { item: Row }) => <FileRow row={item} store={store} />, [store]);
  return (
    <>
      <ScrollView tabIndex={0} style={styles.head} contentContainerStyle={styles.overall}>
        {children}
      </ScrollView>
      <FlatList
        role="list"
        data={rows}
        keyExtractor={({ item }) => item.id}
        renderItem={renderItem}
        tabIndex={0}
        windowSize={5}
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
