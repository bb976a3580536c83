import type { Engine, EngineCalls } from '../api';
import type { Calls } from './peer';

export const toEngine = (call: Calls<EngineCalls>): Engine => ({
  inspect: (request, options) => call('inspect', request, options),
  inspectSound: (request, options) => call('inspectSound', request, options),
  frame: (request, options) => call('frame', request, options),
  frameSpan: (request, options) => call('frameSpan', request, options),
  sprite: (request, options) => call('sprite', request, options),
  mark: (request, options) => call('mark', request, options),
  design: (request, options) => call('design', request, options),
  sha256: (request, options) => call('sha256', request, options),
  userAgent: (request, options) => call('userAgent', request, options),
  selfTest: (request, options) => call('selfTest', request, options),
  render: (request, options) => call('render', request, options),
});
