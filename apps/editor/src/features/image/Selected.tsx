import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../components/controls/Choice';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Panel } from '../../editing/Panel';
import { space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';

type Page = 'style' | 'size' | 'move';

type Props = {
  /** Shown where there is only one page. */
  title: string;
  pages: { style: ReactElement } & Partial<Record<Page, ReactElement>>;
  /** More buttons for the top row. */
  children?: ReactNode;
  onRemove?(): void;
  onDone(): void;
};

/** The settings of one thing on the photo, under a row that chooses among them, removes it or lets go of it. */
export function Selected({ title, pages, children, onRemove, onDone }: Props): ReactElement {
  const { t } = useTranslation(['image', 'editor']);
  const [wanted, setWanted] = useState<Page>('style');
  const large = useLargeText();
  const page = wanted in pages ? wanted : 'style';
  const options = (Object.keys(pages) as Page[]).map((value) => ({ value, label: t(`pages.${value}`) }));
  return (
    <>
      <View style={styles.row}>
        <View style={[styles.pages, large ? styles.ownRow : styles.share]}>
          {options.length > 1 ? (
            <Choice<Page> label={t('pages.label')} options={options} value={page} onChange={setWanted} />
          ) : (
            <Text variant="title">{title}</Text>
          )}
        </View>
        {children}
        {onRemove && <IconButton icon={Trash} tone="muted" label={t('remove')} onPress={onRemove} />}
        <IconButton icon={Check} tone="accentText" label={t('editor:controls.done')} onPress={onDone} />
      </View>
      <Panel>{pages[page]}</Panel>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingTop: space.xs,
    marginRight: -space.sm,
  },
  pages: { paddingRight: space.sm },
  share: { flex: 1 },
  ownRow: { width: '100%' },
});
