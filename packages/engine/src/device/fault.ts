import { ProblemError, type MessageValues, type ProblemCode } from '@video-stamp/model';

export type DevicePart = 'encoder' | 'decoder' | 'planes' | 'sound';

/** A failure of the device and not of the file, so another way may succeed. */
export class DeviceFault extends ProblemError {
  constructor(
    readonly part: DevicePart,
    code: ProblemCode,
    values?: MessageValues,
  ) {
    super(code, values);
  }
}

export const failedCheck = (part: DevicePart, detail: string): DeviceFault =>
  new DeviceFault(part, 'output-check-failed', { detail });
