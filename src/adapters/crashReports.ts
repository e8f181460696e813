export interface CrashReportsAdapter {
  reportError(error: unknown): void;
}
