import {
  deviceZone,
  estimateBytes,
  estimateSlideshowBytes,
  fixClock,
  outputFormatOf,
  planExport,
  planSlideshow,
  planSound,
  resolutionsFor,
  SLIDESHOW_RESOLUTIONS,
  slideTimeNotices,
  stampNotices,
  stampsOf,
  type ExportOptions,
  type ExportPlan,
  type Notice,
  type OutputFormat,
  type Resolution,
  type SlideshowPlan,
} from '@video-stamp/model';
import type { Project } from '../../data/projects.types';
import { toSlideshow } from '../../data/shows';

export const formatOf = ({ type, sources }: Project): OutputFormat =>
  type === 'slideshow' ? 'mp4' : outputFormatOf(sources[0].info);

export type Forecast = {
  plan: ExportPlan | SlideshowPlan;
  bytes: number;
  resolutions: readonly Resolution[];
  notices: Notice[];
  /** Whether there is a location to keep. */
  hasLocation: boolean;
  printsLocation?: boolean;
};

/** What an export with these options will be. */
export function forecast({ sources, edit, show }: Project, options: ExportOptions): Forecast {
  if (show) {
    const slideshow = toSlideshow(show);
    return {
      plan: planSlideshow(slideshow, options),
      bytes: estimateSlideshowBytes(
        sources.map(({ info }) => info),
        slideshow,
        options,
      ),
      resolutions: SLIDESHOW_RESOLUTIONS,
      notices: sources.flatMap(({ name, info }) => slideTimeNotices(edit, name, info.capture, deviceZone)),
      hasLocation: false,
    };
  }
  const [{ info }] = sources;
  const capture = fixClock(info.capture, edit.clock);
  const sound = info.kind === 'video' ? planSound(info, edit) : undefined;
  return {
    plan: planExport(info, options, edit),
    bytes: estimateBytes(info, options, edit),
    resolutions: resolutionsFor(info, edit),
    notices: [
      ...stampsOf(edit).flatMap(({ style }) => stampNotices(style, capture, deviceZone)),
      ...(sound?.kind === 'none' ? sound.notices : []),
    ],
    hasLocation: info.hasLocation,
    printsLocation: stampsOf(edit).some(({ style }) => style.showCoordinates),
  };
}
