export type * from '../api';
export * from './bridge';
export * from './connectWorker';
export type * from './hostFiles';
export * from './loans';
export type { PageMessage, WorkerFiles } from './protocol';
export * from './toEngine';
export * from './toEngine';
