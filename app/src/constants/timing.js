// Under 5 s, so that a value is on screen within 5 s with the round trip.
export const POLL_MS = 4500;
export const REQUEST_TIMEOUT_MS = 10_000;
export const DOWNLOAD_TIMEOUT_MS = 120_000;
