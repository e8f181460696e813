import type { MediaSource, SampleName } from '../fakes/mediaCapture/source';

import { OVERSIZED_BYTES } from '../fakes/mediaCapture/source';

const PIXEL_RATIO = 2;

const SAMPLE_URLS: Record<Exclude<SampleName, 'oversizedVideo'>, URL> = {
  audio: new URL('../media/audio-20s.m4a', import.meta.url),
  longVideo: new URL('../media/video-h264-90s.mp4', import.meta.url),
  photo: new URL('../media/photo.jpg', import.meta.url),
  video: new URL('../media/video-h264-8s.mp4', import.meta.url),
};

/** Draws the view's background and the SVG inside it. */
async function renderView(view: unknown): Promise<string> {
  const element = view as HTMLElement;
  const { height, width } = element.getBoundingClientRect();
  const svg = element.querySelector('svg')?.cloneNode(true) as SVGElement;
  svg.setAttribute('width', String(width));
  svg.setAttribute('height', String(height));
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  Object.assign(canvas, { height: height * PIXEL_RATIO, width: width * PIXEL_RATIO });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = getComputedStyle(element).backgroundColor;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png');
}

/** Real files for the fake camera, microphone and library. */
export const browserMediaSource: MediaSource = {
  getSampleUri: (name) =>
    name === 'oversizedVideo'
      ? URL.createObjectURL(new Blob([new ArrayBuffer(OVERSIZED_BYTES)]))
      : SAMPLE_URLS[name].href,
  async readFile(uri) {
    const blob = await (await fetch(uri)).blob();
    return { part: blob, sizeBytes: blob.size };
  },
  renderView,
};
