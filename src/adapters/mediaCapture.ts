import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

/** A new file in a temporary directory, which the system may empty at any time. */
export interface CapturedFile {
  /** Null for an image. */
  durationS: null | number;
  mime: string;
  uri: string;
}

export interface Recording {
  /** Resolves once the file is complete: after `stop`, or at the maximum duration. */
  file: Promise<CapturedFile>;
  /** Does nothing once the recording has ended. */
  stop(): void;
}

export type StartRecording = (maxDurationS: number) => Promise<Recording>;

export interface VideoCameraProps {
  isTorchOn: boolean;
  /** The camera is missing or failed. */
  onError: () => void;
  onReady: (camera: { hasTorch: boolean; startRecording: StartRecording }) => void;
}

/**
 * Files that survive restarts. `path` is `<directory>/<name>` and relative, because the app's
 * directory moves when iOS updates the app.
 */
export interface MediaFiles {
  /** Appends the file as a multipart part, without reading it into memory. */
  appendToForm(form: FormData, fieldName: string, path: string, mime: string): Promise<void>;
  /** Deletes a file, or a directory with its files. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Moves a captured file to `path`, and returns its size in bytes. */
  importFile(uri: string, path: string): Promise<number>;
  listPaths(directory: string): Promise<string[]>;
}

export interface MediaCaptureAdapter {
  /** A PNG of a mounted, opaque view that has `collapsable={false}`. */
  captureView(view: RefObject<null | View>): Promise<CapturedFile>;
  files: MediaFiles;
  /** One photo or video. Null when the user cancels. */
  pickFromLibrary(): Promise<CapturedFile | null>;
  /** `onLevel` receives the loudness, from 0 to 1, about ten times a second. */
  startAudioRecording(maxDurationS: number, onLevel: (level: number) => void): Promise<Recording>;
  /** Null when the user cancels. */
  takePhoto(): Promise<CapturedFile | null>;
  VideoCamera: ComponentType<VideoCameraProps>;
}
