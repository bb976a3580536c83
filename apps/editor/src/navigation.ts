import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The tools that have an editor. */
export type ToolId = 'timestamp' | 'watermark' | 'video' | 'gif' | 'slideshow' | 'image';

export type TabParams = { Home: undefined; Templates: undefined; Projects: undefined; Settings: undefined };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Import: { tool: ToolId; applyTemplateId?: string };
  Timestamp: { projectId: string };
  Watermark: { projectId: string; applyTemplateId?: string };
  Video: { projectId: string };
  Gif: { projectId: string };
  Image: { projectId: string };
  Slideshow: { projectId: string };
  /** With `forProjectId`, the saved template is applied to that project. */
  Designer: { templateId?: string; forProjectId?: string } | undefined;
  BatchTimes: { projectId: string };
  Export: { projectId: string };
  Viewer: { projectId: string };
  /** Opens over the screen that asked for it, whose unsaved work stays. */
  Upgrade: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its routes from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends StackParams {}
  }
}
