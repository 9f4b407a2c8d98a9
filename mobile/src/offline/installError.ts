import { isAxiosError } from 'axios';

export type InstallErrorCode =
  'network' | 'corrupt' | 'storage' | 'insufficientStorage' | 'unsupportedFormat';

export class InstallError extends Error {
  constructor(
    readonly code: InstallErrorCode,
    message: string,
    /** The free space that the download needs. Set for `insufficientStorage`. */
    readonly requiredBytes = 0,
  ) {
    super(message);
    this.name = 'InstallError';
  }
}

/** Classifies `error`. What is neither an `InstallError` nor a request comes from the device. */
export function toInstallError(error: unknown): InstallError {
  if (error instanceof InstallError) {
    return error;
  }
  return new InstallError(isAxiosError(error) ? 'network' : 'storage', String(error));
}
