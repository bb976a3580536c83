export type * from '../api';
export * from './bridge';
export * from './connectWorker';
export type * from './hostFiles';
export * from './loans';
export type { WorkerFiles } from './protocol';
export * from './toEngine';
