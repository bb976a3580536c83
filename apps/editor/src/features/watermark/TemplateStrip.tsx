import type { Template } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Option } from '../../components/controls/Option';
import { TemplatePreview } from '../../components/TemplatePreview';
import { Text } from '../../components/Text';
import { Strip } from '../../editing/Strip';
import { radius, space } from '../../theme/tokens';

type Props = { all: readonly Template[]; chosenId: string | undefined; onChoose(id: string): void };

export function TemplateStrip({ all, chosenId, onChoose }: Props): ReactElement {
  const { t } = useTranslation('watermark');
  if (all.length === 0)
    return (
      <Text variant="caption" tone="muted" style={styles.none}>
        {t('noTemplates')}
      </Text>
    );
  return (
    <Strip label={t('templates')}>
      {all.map((template) => {
        const { id, name } = template;
        return (
          <Option key={id} bare label={name} chosen={id === chosenId} onChoose={() => onChoose(id)} style={styles.item}>
            <View style={styles.picture}>
              <TemplatePreview template={template} />
            </View>
            <Text
              variant="caption"
              tone={id === chosenId ? 'accentText' : 'text'}
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </Text>
          </Option>
        );
      })}
    </Strip>
  );
}

const PICTURE = { width: 84, height: 60 };

const styles = StyleSheet.create({
  none: { textAlign: 'center', paddingHorizontal: space.xl, paddingVertical: space.lg },

  item: { gap: space.xs, paddingHorizontal: space.xs, paddingVertical: space.xs, borderRadius: 2 * radius.picture },
  picture: { ...PICTURE, borderRadius: radius.picture, overflow: 'hidden' },
  name: { maxWidth: PICTURE.width },
});
