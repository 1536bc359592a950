export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_DESIGN_COUNT = 50;
export const MAX_DESIGN_BYTES = 4 * 1024 * 1024;
export const MAX_FORM_BYTES = 4 * 1024;
export const MAX_THUMBNAIL_BYTES = 2 * 1024 * 1024;
export const MAX_THUMBNAIL_SIDE_PX = 4096;

/** How long the content of a deleted design, and each idempotency key, is kept. */
export const RETENTION_MS = 30 * DAY_MS;

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const CODE_LIMITS_PER_EMAIL = [
  { windowMs: DAY_MS, maxCount: 20 },
  { windowMs: 15 * MINUTE_MS, maxCount: 5 },
] as const;

export interface RateLimits {
  requestsPerMinutePerUser: number;
  anonymousRequestsPerMinutePerIp: number;
  codeRequestsPerHourPerIp: number;
}

/** Limits per IP address are high because a mobile carrier puts many customers behind one address. */
export const DEFAULT_RATE_LIMITS: RateLimits = {
  requestsPerMinutePerUser: 600,
  anonymousRequestsPerMinutePerIp: 6000,
  codeRequestsPerHourPerIp: 300,
};
