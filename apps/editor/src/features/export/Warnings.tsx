import { StackActions, useNavigation } from '@react-navigation/native';
import type { Notice } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { problemText } from '../../i18n';
import { noticeTexts } from '../../i18n/byFiles';
import type { ExportStore } from './ExportStore';
import { LowSpace } from './LowSpace';
import { useToProjects } from './useToProjects';

/** Each notice once, however many stamps or photos gave it. */
export const Notices = ({ notices }: { notices: readonly Notice[] }): ReactElement[] =>
  noticeTexts(notices).map((text) => <Banner key={text} kind="warning" text={text} />);

/** All that the user should know before exporting. */
export const Warnings = observer(function Warnings({ store }: { store: ExportStore }): ReactElement {
  const { t } = useTranslation('exporting');
  const navigation = useNavigation();
  const toProjects = useToProjects();
  const { problem, project, forecast } = store;
  const isMissing = problem?.code === 'source-missing';
  return (
    <>
      {problem && (
        <Banner
          kind="error"
          text={t('failed', { reason: isMissing ? t('findOriginal') : problemText(problem) })}
          action={isMissing ? toProjects : undefined}
        />
      )}
      {store.lacksTime && (
        <Banner
          kind="error"
          text={problemText({ code: 'no-capture-time' })}
          action={{
            label: t('edit'),
            onPress: () => navigation.dispatch(StackActions.popTo('Timestamp', { projectId: project.id })),
          }}
        />
      )}
      <Notices notices={forecast.notices} />
      <LowSpace bytes={forecast.bytes} />
    </>
  );
});
