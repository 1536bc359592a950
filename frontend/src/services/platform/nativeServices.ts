// Crashlytics throws on import outside a native build, so only the production entry imports this module.
import { getCrashlytics, recordError, setAttribute } from '@react-native-firebase/crashlytics';

import { readApiUrl } from '@/config/apiUrl';

import type { AppServices, CrashReporter } from './appServices';
import { deviceServices } from './deviceServices';

// Creating the instance installs its handlers for uncaught exceptions and unhandled rejections.
const crashlytics = getCrashlytics();

const crashReporter: CrashReporter = {
  setDesignId: (designId) => void setAttribute(crashlytics, 'designId', designId ?? ''),
  recordError: (error) => recordError(crashlytics, error),
};

export const nativeServices: AppServices = { apiUrl: readApiUrl(), crashReporter, ...deviceServices };
