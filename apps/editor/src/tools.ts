import { DEFAULT_STYLE, DEFAULT_TIMESTAMP, EMPTY_EDIT, type EditSpec, type MediaKind } from '@video-stamp/model';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock-4';
import type { ProjectType } from './data/projects.types';
import type { Settings } from './data/settings';
import type { ToolId } from './navigation';

export type Tool = {
  id: ToolId;
  icon: LucideIcon;
  /** What Import offers to pick. */
  kinds: readonly MediaKind[];
  editor: 'Timestamp';
  firstEdit(settings: Settings): EditSpec;
};

/** In the order of Home. Their names are in the catalogue, under `tools`. */
export const TOOLS: readonly Tool[] = [
  {
    id: 'timestamp',
    icon: Clock,
    kinds: ['image', 'video'],
    editor: 'Timestamp',
    firstEdit: ({ defaultFormat: format, defaultZone: zone }) => ({
      ...EMPTY_EDIT,
      overlays: [{ ...DEFAULT_TIMESTAMP, style: { ...DEFAULT_STYLE, format, zone } }],
    }),
  },
];

/** A link or a stored project can name a tool that this version does not have. */
export const findTool = (id: ProjectType): Tool | undefined => TOOLS.find((tool) => tool.id === id);
