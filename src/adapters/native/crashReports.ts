import type { CrashReportsAdapter } from '@/adapters/crashReports';

import Bugsnag from '@bugsnag/react-native';

/** Bugsnag throws when it starts with no key. The native projects hand it the same key. */
export function createNativeCrashReports(apiKey: string | undefined): CrashReportsAdapter {
  if (!apiKey) {
    return { reportError: () => undefined };
  }
  Bugsnag.start({
    // Request and log breadcrumbs can hold signed URLs, positions and report text.
    onBreadcrumb: ({ type }) => type !== 'request' && type !== 'log',
  });
  return { reportError: (error) => Bugsnag.notify(error instanceof Error ? error : String(error)) };
}
