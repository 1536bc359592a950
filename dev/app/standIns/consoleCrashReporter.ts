import type { CrashReporter } from '@/services/platform/appServices';

let openDesignId: string | null = null;

export const consoleCrashReporter: CrashReporter = {
  setDesignId(designId) {
    openDesignId = designId;
  },
  recordError(error) {
    console.error(`Crash report (designId: ${openDesignId})`, error);
  },
};
