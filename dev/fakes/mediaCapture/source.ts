import type { CapturedFile } from '@/adapters/mediaCapture';

export type SampleName = 'audio' | 'longVideo' | 'oversizedVideo' | 'photo' | 'video';

/** Where the fake's bytes come from. The preview replaces it with one that has real files. */
export interface MediaSource {
  getSampleUri(name: SampleName): string;
  readFile(uri: string): Promise<{ part: Blob | string; sizeBytes: number }>;
  /** Returns the URI of a PNG of `view`. */
  renderView(view: unknown): Promise<string>;
}

export const OVERSIZED_BYTES = 101 * 1024 * 1024;

export const SAMPLES: Record<SampleName, Omit<CapturedFile, 'uri'>> = {
  audio: { durationS: 20, mime: 'audio/mp4' },
  longVideo: { durationS: 90, mime: 'video/mp4' },
  oversizedVideo: { durationS: 30, mime: 'video/mp4' },
  photo: { durationS: null, mime: 'image/jpeg' },
  video: { durationS: 8, mime: 'video/mp4' },
};

/** For Jest: a file's content is its URI. */
export const placeholderSource: MediaSource = {
  getSampleUri: (name) => `sample://${name}`,
  readFile: async (uri) => ({
    part: uri,
    sizeBytes: uri === 'sample://oversizedVideo' ? OVERSIZED_BYTES : 250_000,
  }),
  renderView: async () => 'sample://signature',
};
