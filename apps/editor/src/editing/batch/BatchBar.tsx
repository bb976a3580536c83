import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { BAR_TEXT_SCALE, onStage, radius, space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { BatchStore } from './BatchStore';
import { FileSheet } from './FileSheet';

/** Under the stage: which file is shown, the way to the others, and whom a change is for. */
export const BatchBar = observer(function BatchBar({ batch }: { batch: BatchStore }): ReactElement {
  const { t } = useTranslation('batch');
  const { stage } = usePalette();
  const [open, setOpen] = useState(false);
  const { index, files, file, scope, choices } = batch;
  const mark = choices.leftOut ? t('leftOut') : choices.adjustments && t('adjusted');
  const ink = scope === 'one' ? onStage.accentText : onStage.text;
  const fill = scope === 'one' ? onStage.accentWash : onStage.raised;
  return (
    <View style={[styles.bar, { backgroundColor: stage }]}>
      <IconButton
        staged
        icon={ChevronLeft}
        label={t('previous')}
        disabled={index === 0}
        onPress={() => batch.show(index - 1)}
      />
      <View accessible role="status" style={styles.words}>
        <Text
          variant="label"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          numberOfLines={1}
          style={[styles.centred, { color: onStage.text }]}
        >
          {`${index + 1} / ${files.length}`}
          {mark && (
            <Text
              variant="caption"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={{ color: onStage.accentText }}
            >{` · ${mark}`}</Text>
          )}
        </Text>
        <Text
          variant="caption"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={[styles.centred, { color: onStage.muted }]}
        >
          {file.name}
        </Text>
      </View>
      <IconButton
        staged
        icon={ChevronRight}
        label={t('next')}
        disabled={index === files.length - 1}
        onPress={() => batch.show(index + 1)}
      />
      <Pressable
        role="button"
        aria-label={`${t('scope.label')}: ${t(`scope.${scope}`)}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.scope, { backgroundColor: pressed ? onStage.pressed : fill }]}
      >
        {batch.unopened.length > 0 && <Icon icon={TriangleAlert} size="sm" color={onStage.accentText} />}
        <Text variant="label" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={{ color: ink }}>
          {t(`scope.short.${scope}`)}
        </Text>
        <Icon icon={ChevronDown} size="sm" color={ink} />
      </Pressable>
      {open && <FileSheet batch={batch} onClose={() => setOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm, paddingBottom: space.xs },
  words: { flex: 1 },
  centred: { textAlign: 'center' },
  scope: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
});
