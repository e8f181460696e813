export type MediaCaptureAdapter = object;
