import { getAppServices } from './appServices';

/** The message of an Expo module's error can hold a file name, and so a design's name. Its code cannot. */
function removePersonalData(error: Error): Error {
  const isExpoModuleError = 'code' in error && String(error.code).startsWith('ERR_');
  return isExpoModuleError ? new Error(`Native call failed with ${error.code}`) : error;
}

/** Sends a caught error to the crash reporter. */
export function reportError(error: unknown): void {
  const reportedError = error instanceof Error ? removePersonalData(error) : new Error(String(error));
  getAppServices().crashReporter.recordError(reportedError);
}
