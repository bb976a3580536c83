import { MAX_DESIGN_LAYERS } from '@video-stamp/model';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Type from 'lucide-react-native/icons/type';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { space } from '../../theme/tokens';
import { DesignerStore } from './DesignerStore';

type Props = { designer: DesignerStore; pickImage(use: (uri: string) => void): void };

export const AddLayer = observer(function AddLayer({ designer, pickImage }: Props): ReactElement {
  const { t } = useTranslation('designer');
  if (designer.isFull) return <Banner kind="info" text={t('layers.full', { most: MAX_DESIGN_LAYERS })} />;
  return (
    <ButtonRow>
      <Button compact icon={Type} label={t('layers.addText')} onPress={designer.addText} style={styles.add} />
      <Button
        compact
        icon={ImagePlus}
        label={t('layers.addImage')}
        onPress={() => pickImage(designer.addImage)}
        style={styles.add}
      />
    </ButtonRow>
  );
});

const styles = StyleSheet.create({ add: { paddingHorizontal: space.sm } });
