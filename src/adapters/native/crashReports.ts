import type { Event } from '@bugsnag/react-native';
import type { CrashReportsAdapter } from '@/adapters/crashReports';

import Bugsnag from '@bugsnag/react-native';

/** A URL's query, which signs a media link; a JWT; a coordinate. */
const PRIVATE_TEXT = /\?\S+=\S+|eyJ[\w.-]+|-?\d{1,3}\.\d{4,}/g;

/** Where Bugsnag serializes a thrown value that is not an Error, such as a request or a draft. */
const NON_ERROR_SECTIONS = [
  'ErrorUtils globalHandler',
  'error cause',
  'promise rejection tracking',
];

function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(PRIVATE_TEXT, '[redacted]');
  }
  for (const section of NON_ERROR_SECTIONS) {
    event.clearMetadata(section);
  }
}

/** Bugsnag throws when it starts with no key. The native projects hand it the same key. */
export function createNativeCrashReports(apiKey: string | undefined): CrashReportsAdapter {
  if (!apiKey) {
    return { reportError: () => undefined };
  }
  Bugsnag.start({
    // Request and log breadcrumbs can hold signed URLs, positions and report text.
    onBreadcrumb: ({ type }) => type !== 'request' && type !== 'log',
    onError: redactEvent,
  });
  return { reportError: (error) => Bugsnag.notify(error instanceof Error ? error : String(error)) };
}
