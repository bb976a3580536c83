import type { Bytes } from '../../context';
import { BlockSkipper, buildTable, readDefinitions, type BlockTables } from './huffman';
import { MARKER, type Component, type Frame, type Segment } from './segments';

type ScanPart = { component: Component | undefined; dc: Bytes | undefined; ac: Bytes | undefined };

function partsOf({ body }: Segment, frame: Frame, tables: Map<number, Bytes>): ScanPart[] {
  return Array.from({ length: body[0] ?? 0 }, (_, i) => ({
    // Some cameras give all three components one id.
    component:
      body[0] === frame.components.length
        ? frame.components[i]
        : frame.components.find(({ id }) => id === body[1 + 2 * i]),
    dc: tables.get(body[2 + 2 * i]! >> 4),
    ac: tables.get(0x10 | (body[2 + 2 * i]! & 15)),
  }));
}

/** How many units a scan of these components has. A lone component's unit is one block. */
function unitsOf({ size, components }: Frame, scanned: Component[]): number {
  const { across, down } = scanned.length === 1 ? scanned[0]! : { across: 1, down: 1 };
  const unitWidth = (8 * Math.max(...components.map((component) => component.across))) / across;
  const unitHeight = (8 * Math.max(...components.map((component) => component.down))) / down;
  return Math.ceil(size.width / unitWidth) * Math.ceil(size.height / unitHeight);
}

function holdsAllUnits(scan: Segment, blocks: BlockTables[], units: number, restartInterval: number): boolean {
  const skipper = new BlockSkipper(scan.coded);
  // Some encoders never flush their last bits, which costs at most the corner unit.
  for (let unit = 0; unit < units - 1; unit++) {
    const restarts = restartInterval > 0 && unit > 0 && unit % restartInterval === 0;
    if (restarts && !skipper.restart(unit / restartInterval - 1)) return false;
    for (const block of blocks) if (!skipper.skip(block)) return false;
  }
  return true;
}

/**
 * Whether every block of the picture is in the file, or `unknown` where they cannot be counted: in a progressive
 * picture, and in a webcam's, which leaves out its tables. Decoders paint missing blocks grey and report nothing.
 */
export function completeness(frame: Frame, segments: Segment[]): 'whole' | 'broken' | 'unknown' {
  if (frame.marker === MARKER.progressiveFrame) return 'unknown';
  const tables = new Map<number, Bytes>();
  const unscanned = new Set(frame.components);
  let restartInterval = 0;
  for (const segment of segments) {
    const { marker, body } = segment;
    if (marker === MARKER.huffmanTables) readDefinitions(body, tables);
    if (marker === MARKER.restartInterval) restartInterval = body[0]! * 256 + body[1]!;
    if (marker !== MARKER.scan) continue;

    const parts = partsOf(segment, frame, tables);
    const blocks: BlockTables[] = [];
    for (const { component, dc, ac } of parts) {
      if (!component || !unscanned.delete(component)) return 'broken';
      if (!dc || !ac) return 'unknown';
      const count = parts.length === 1 ? 1 : component.across * component.down;
      blocks.push(...Array<BlockTables>(count).fill({ dc: buildTable(dc), ac: buildTable(ac) }));
    }
    const scanned = parts.flatMap(({ component }) => component ?? []);
    if (blocks.length === 0 || !holdsAllUnits(segment, blocks, unitsOf(frame, scanned), restartInterval))
      return 'broken';
    if (unscanned.size === 0) return 'whole';
  }
  return 'broken';
}
