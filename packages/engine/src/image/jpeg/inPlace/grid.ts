import type { Size } from '@video-stamp/model';
import type { Bytes } from '../../../context';
import type { Axes } from '../../orientation';
import type { Definition } from '../huffman';
import type { Scan, ScanPart } from '../scans';

/** A component as the upright picture has it. `steps` is its quantisation table, and `newSteps` the export's if other. */
export type Channel = ScanPart & { across: number; down: number; steps: Bytes; newSteps?: Bytes };

/** The export's Huffman tables, under each one's class and number. */
export type Definitions = Map<number, Definition>;

export const dcTableOf = ({ tables }: ScanPart): number => tables >> 4;
export const acTableOf = ({ tables }: ScanPart): number => 0x10 | (tables & 15);

/** A scan's blocks, and how they lie in the upright picture. `size` and `unit` are upright, in pixels. */
export type BlockGrid = {
  scan: Scan<ScanPart>;
  axes: Axes;
  size: Size;
  unit: Size;
  channels: Channel[];
  /** The upright axis that would start with half a unit of padding, so that the picture has to move back by as much. */
  shift: 'x' | 'y' | null;
};

export const blocksInUnit = (channels: Channel[]): number =>
  channels.reduce((sum, { across, down }) => sum + across * down, 0);
