import { isDefined, scansOf, unitsOf } from './scans';
import { ScanWalker } from './ScanWalker';
import { MARKER, type Frame, type Segment } from './segments';

/**
 * Whether every block of the picture is in the file, or `unknown` where they cannot be counted: in a progressive
 * picture, and in a webcam's, which leaves out its tables. Decoders paint missing blocks grey and report nothing.
 */
export function completeness(frame: Frame, segments: Segment[]): 'whole' | 'broken' | 'unknown' {
  if (frame.marker === MARKER.progressiveFrame) return 'unknown';
  const unscanned = new Set(frame.components);
  for (const scan of scansOf(frame, segments)) {
    const { parts } = scan;
    if (parts.length === 0 || !parts.every(({ component }) => component && unscanned.delete(component)))
      return 'broken';
    if (!isDefined(scan)) return 'unknown';
    // Some encoders never flush their last bits, which costs at most the corner unit.
    if (!new ScanWalker(scan).walk(unitsOf(frame, scan) - 1)) return 'broken';
    if (unscanned.size === 0) return 'whole';
  }
  return 'broken';
}
