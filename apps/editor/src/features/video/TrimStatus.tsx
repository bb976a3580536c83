import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { problemText } from '../../i18n';
import { lengthText, pointText } from '../../i18n/times';
import { gallery } from '../../platform/gallery';
import { picker } from '../../platform/picker';
import { Note } from '../../editing/Note';
import type { VideoStore } from './VideoStore';

type Props = { video: VideoStore; least: number };

/** How much of the clip is kept, or what became of the last thumbnail. */
export const TrimStatus = observer(function TrimStatus({ video, least }: Props): ReactElement {
  const { t } = useTranslation(['video', 'common']);
  const { news, stretch, info } = video;
  switch (news?.kind) {
    case 'failed':
      return <Banner kind="error" text={problemText(news.problem)} />;
    case 'denied': {
      const action = { label: t('common:openSettings'), onPress: () => void picker.openSettings() };
      return <Banner kind="warning" text={t('thumbnail.denied')} action={action} />;
    }
    case 'saving':
      return <Note text={t('thumbnail.saving')} />;
    case 'saved':
      return <Note tone="good" text={t(`thumbnail.saved.${gallery.destination}`, { at: pointText(news.atMs) })} />;
    case undefined: {
      const keptMs = stretch.end - stretch.start;
      const lengths = { kept: lengthText(keptMs), length: lengthText(info.durationMs) };
      if (info.durationMs <= least) return <Note text={t('trim.tooShort')} />;
      if (keptMs <= least) return <Note tone="accentText" text={t('trim.shortest', lengths)} />;
      return <Note text={t(keptMs < info.durationMs ? 'trim.kept' : 'trim.whole', lengths)} />;
    }
  }
});
