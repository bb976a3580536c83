import type { Problem } from '@video-stamp/model';
import type { Project } from '../../data/projects.types';

/** What a project is after an export that did not finish. One that was only cut off has not failed. */
export const failedState = (problem: Problem): Project['state'] =>
  problem.code === 'interrupted' || problem.code === 'engine-stopped'
    ? { status: 'draft' }
    : { status: 'failed', problem };
