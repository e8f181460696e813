/** Babel replaces these with their values at build time. */
declare const process: {
  env: { API_URL?: string; BUGSNAG_API_KEY?: string; GOOGLE_MAPS_API_KEY?: string };
};
