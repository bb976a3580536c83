import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from '../navigation';

/** Gives each screen an address, so that a browser's Back and Reload work. Phones take no links. */
export const linking: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Templates: 'templates', Projects: 'projects', Settings: 'settings' } },
      Import: 'import/:tool',
      Timestamp: 'timestamp/:projectId',
      Watermark: 'watermark/:projectId',
      Video: 'video/:projectId',
      Gif: 'gif/:projectId',
      Image: 'image/:projectId',
      Slideshow: 'slideshow/:projectId',
      Designer: 'designer/:templateId?',
      BatchTimes: 'times/:projectId',
      Export: 'export/:projectId',
      Viewer: 'view/:projectId',
      Upgrade: 'upgrade',
      Licences: 'licences',
    },
  },
};
