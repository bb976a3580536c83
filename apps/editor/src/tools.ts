import {
  EMPTY_EDIT,
  stampInLook,
  type EditSpec,
  type MediaKind,
  type Size,
  type StampDefaults,
  type TimestampLayer,
} from '@video-stamp/model';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock-4';
import Droplet from 'lucide-react-native/icons/droplet';
import Picture from 'lucide-react-native/icons/image';
import ImagePlay from 'lucide-react-native/icons/image-play';
import Images from 'lucide-react-native/icons/images';
import Scissors from 'lucide-react-native/icons/scissors';
import { lastStyle } from './data/lastStyle';
import type { ProjectType } from './data/projects.types';
import type { Settings } from './data/settings';
import type { ToolId } from './navigation';

export type Tool = {
  id: ToolId;
  icon: LucideIcon;
  /** What Import offers to pick. */
  kinds: readonly MediaKind[];
  editor: 'Timestamp' | 'Watermark' | 'Video' | 'Gif' | 'Slideshow' | 'Image';
  firstEdit(settings: Settings, picture: Size, projectId: string): EditSpec | Promise<EditSpec>;
};

export const stampDefaults = ({ defaultFormat: format, defaultZone: zone }: Settings): StampDefaults => ({
  format,
  zone,
});

export const newStamp = (settings: Settings, picture: Size): TimestampLayer =>
  stampInLook(lastStyle.stamp, stampDefaults(settings), picture);

/** In the order of Home. Their names are in the catalogue, under `tools`. */
export const TOOLS: readonly Tool[] = [
  {
    id: 'timestamp',
    icon: Clock,
    kinds: ['image', 'video', 'gif'],
    editor: 'Timestamp',
    firstEdit: (settings, picture) => ({ ...EMPTY_EDIT, overlays: [newStamp(settings, picture)] }),
  },
  {
    id: 'watermark',
    icon: Droplet,
    kinds: ['image', 'video', 'gif'],
    editor: 'Watermark',
    firstEdit: (_settings, _picture, projectId) => lastStyle.marksFor(projectId),
  },
  { id: 'video', icon: Scissors, kinds: ['video'], editor: 'Video', firstEdit: () => EMPTY_EDIT },
  { id: 'gif', icon: ImagePlay, kinds: ['gif'], editor: 'Gif', firstEdit: () => EMPTY_EDIT },
  { id: 'image', icon: Picture, kinds: ['image'], editor: 'Image', firstEdit: () => EMPTY_EDIT },
  { id: 'slideshow', icon: Images, kinds: ['image'], editor: 'Slideshow', firstEdit: () => EMPTY_EDIT },
];

/** A link or a stored project can name a tool that this version does not have. */
export const findTool = (id: ProjectType): Tool | undefined => TOOLS.find((tool) => tool.id === id);
