import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { BatchExportStore } from './BatchExportStore';
import { FileRow } from './FileRow';
import type { Row } from './Row';
import { useCalmly } from './useCalmly';

/** What is happening and what needs the user come first, so that neither has to be found among 500 rows. */
const ORDER: readonly Row['phase'][] = ['running', 'failed', 'unsure', 'waiting', 'done', 'left-out'];

type Props = { store: BatchExportStore; header?: ReactElement };

const inOrder = ({ batch }: BatchExportStore): Row[] =>
  ORDER.flatMap((phase) => batch.rows.filter((row) => row.phase === phase));

export function FileList({ store, header }: Props): ReactElement {
  const rows = useCalmly(store, inOrder);
  const renderItem = useCallback(({ item }: { item: Row }) => <FileRow row={item} store={store} />, [store]);
  return (
    <FlatList
      role="list"
      data={rows}
      keyExtractor={({ item }) => item.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      windowSize={5}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
