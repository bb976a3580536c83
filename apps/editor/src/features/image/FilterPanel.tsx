import { FILTERS, type FilterName } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Option } from '../../components/controls/Option';
import { Text } from '../../components/Text';
import { ShareSlider } from '../../editing/design/ShareSlider';
import type { EditorStore } from '../../editing/EditorStore';
import { Note } from '../../editing/Note';
import { Panel } from '../../editing/Panel';
import { Strip } from '../../editing/Strip';
import { radius, space, TARGET } from '../../theme/tokens';
import { FilterThumb } from './FilterThumb';

export const FilterPanel = observer(function FilterPanel({ editor }: { editor: EditorStore }): ReactElement {
  const { t } = useTranslation('image');
  const { name: chosen, intensity } = editor.edit.filters[0] ?? { name: 'none', intensity: 1 };

  const choose = (name: FilterName): void => {
    if (name !== chosen) editor.apply({ ...editor.edit, filters: name === 'none' ? [] : [{ name, intensity: 1 }] });
  };
  return (
    <Panel>
      <Strip label={t('tools.filter')}>
        {FILTERS.map((name) => (
          <Option
            key={name}
            bare
            label={t(`filters.${name}`)}
            chosen={name === chosen}
            onChoose={() => choose(name)}
            style={styles.option}
          >
            <FilterThumb editor={editor} name={name} />
            <Text variant="caption" tone={name === chosen ? 'accentText' : 'text'}>
              {t(`filters.${name}`)}
            </Text>
          </Option>
        ))}
      </Strip>
      <View style={styles.below}>
        {chosen === 'none' ? (
          <Note text={t('lookHint')} />
        ) : (
          <ShareSlider
            stacked
            label={t('intensity')}
            value={intensity}
            onChange={(to) => editor.adjust({ ...editor.edit, filters: [{ name: chosen, intensity: to }] })}
            onSettle={editor.settle}
          />
        )}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  option: { gap: space.xs, paddingHorizontal: space.xs, paddingVertical: space.xs, borderRadius: 2 * radius.picture },
  // As tall as the slider, so that the filters stay put when it comes.
  below: { minHeight: TARGET + space.lg, justifyContent: 'center' },
});
