import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Note } from '../../editing/Note';
import { Panel } from '../../editing/Panel';
import { Strip } from '../../editing/Strip';
import { space } from '../../theme/tokens';
import { AddLayer } from './AddLayer';
import { DesignerStore } from './DesignerStore';
import { StarterTiles } from './StarterTiles';

type Props = { designer: DesignerStore; pickImage(use: (uri: string) => void): void };

/** Stands in for a tool that needs a layer, with the ways to a first one. */
export function NoLayers({ designer, pickImage }: Props): ReactElement {
  const { t } = useTranslation('designer');
  return (
    <Panel>
      <Note text={t('layers.none')} />
      <Strip role="group" label={t('tools.starters')}>
        <StarterTiles style={styles.starter} onOpen={designer.open} />
      </Strip>
      <AddLayer designer={designer} pickImage={pickImage} />
    </Panel>
  );
}

const styles = StyleSheet.create({ starter: { minWidth: 2 * space.xxl } });
