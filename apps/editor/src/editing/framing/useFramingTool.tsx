import Crop from 'lucide-react-native/icons/crop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorStore } from '../EditorStore';
import type { Tool } from '../tool';

import { CropBox } from './CropBox';
import { FramingPanel } from './FramingPanel';
import { FramingStore } from './FramingStore';

/** Crop and rotate, for any kind of media. */
export function useFramingTool(editor: EditorStore): Tool {
  const { t } = useTranslation('framing');
  const [store] = useState(() => new FramingStore(editor));
  return {
    id: 'framing',
    label: t('title'),
    icon: Crop,
    panel: <FramingPanel store={store} />,
    overWhole: (frame) => <CropBox store={store} frame={frame} />,
  };
}
