import { CORRECTIONS, STAMP_ZONES, TIME_SOURCES } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Choice } from '../../components/controls/Choice';
import { Toggle } from '../../components/controls/Toggle';
import { Text } from '../../components/Text';
import { Panel } from '../../editing/Panel';
import { noticeText, problemText } from '../../i18n';
import { CustomTime } from './CustomTime';
import { TimeOrigin } from './TimeOrigin';
import type { TimestampStore } from './TimestampStore';

export const TimePanel = observer(function TimePanel({ stamp }: { stamp: TimestampStore }): ReactElement {
  const { t } = useTranslation(['timestamp', 'common', 'slideshow', 'batch']);
  const {
    info: { kind },
    slidePlayhead,
    batch,
  } = stamp.editor;
  const capture = stamp.asRead;
  const { source, style, repeat } = stamp;
  // The line under the time already says that it was corrected.
  const notices = stamp.notices.filter(({ code }) => !CORRECTIONS.includes(code));
  const ofFile = notices.filter(({ code }) => stamp.capture?.doubts.includes(code));
  const ofZone = notices.filter((notice) => !ofFile.includes(notice));
  const sources = TIME_SOURCES.filter((each) => capture || each !== 'fileTime');
  return (
    <Panel>
      {!capture && <Banner kind={stamp.start ? 'info' : 'warning'} text={problemText({ code: 'no-capture-time' })} />}
      <Choice
        label={t('source.label')}
        options={sources.map((value) => ({ value, label: t(`source.${value}`) }))}
        value={source}
        onChange={stamp.setSource}
      />
      {source === 'custom' ? (
        <CustomTime stamp={stamp} />
      ) : stamp.skipsSlide ? (
        <Banner kind="warning" text={noticeText({ code: 'slide-has-no-time' })} />
      ) : (
        <TimeOrigin stamp={stamp} />
      )}
      {batch && source === 'custom' && (
        <Text variant="caption" tone="muted">
          {t('batch:typedIsOwn')}
        </Text>
      )}
      {ofFile.map((notice) => (
        <Banner key={notice.code} kind="warning" text={noticeText(notice)} />
      ))}
      <Choice
        label={t('zone')}
        options={STAMP_ZONES.map((value) => ({ value, label: t(`common:zone.${value}`) }))}
        value={style.zone}
        onChange={stamp.setZone}
      />
      {ofZone.map((notice) => (
        <Banner
          key={notice.code}
          kind="warning"
          text={noticeText(notice)}
          action={repeat && { label: t(`switchFrom.${repeat}`), onPress: stamp.switchRepeat }}
        />
      ))}
      {slidePlayhead && source === 'fileTime' && (
        <Text variant="caption" tone="muted">
          {t('slideshow:ownTimes')}
        </Text>
      )}
      {kind !== 'image' && (
        <Toggle label={t('running')} value={style.running} onChange={(running) => stamp.setStyle({ running })} />
      )}
    </Panel>
  );
});
