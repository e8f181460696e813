/** The preview's microphone and loudspeaker, on the Web Audio API. */
import type { LoadedSegment } from '@/adapters/talkAudio';

import { CHUNK_DURATION_MS, SAMPLE_RATE_HZ } from '@/adapters/talkAudio';

const CHUNK_SAMPLE_COUNT = (SAMPLE_RATE_HZ * CHUNK_DURATION_MS) / 1000;

const PROCESSOR_SOURCE = `
registerProcessor('pcm-chunks', class extends AudioWorkletProcessor {
  samples = [];
  process([[input = []]]) {
    this.samples.push(...input);
    if (this.samples.length >= ${CHUNK_SAMPLE_COUNT}) {
      const chunk = this.samples.splice(0, ${CHUNK_SAMPLE_COUNT});
      this.port.postMessage(Int16Array.from(chunk, (sample) => Math.max(-1, Math.min(1, sample)) * 32767));
    }
    return true;
  }
});`;

let playbackContext: AudioContext | undefined;

/** Returns the function that stops the capture. With no microphone, no chunk arrives. */
export function captureMicrophone(onChunk: (pcm: Uint8Array) => void): () => void {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  const streamRequest = navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
  const moduleLoad = context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
  );
  const connection = Promise.all([streamRequest, moduleLoad])
    .then(([stream]) => {
      const node = new AudioWorkletNode(context, 'pcm-chunks', {
        channelCount: 1,
        channelCountMode: 'explicit',
        numberOfOutputs: 0,
      });
      node.port.addEventListener('message', (event) => onChunk(new Uint8Array(event.data.buffer)));
      node.port.start();
      context.createMediaStreamSource(stream).connect(node);
      return stream.getTracks();
    })
    .catch(() => []);

  return () =>
    void connection.then((tracks) => {
      tracks.forEach((track) => track.stop());
      return context.close();
    });
}

export async function decodeSegment(wav: Uint8Array): Promise<LoadedSegment> {
  const context = (playbackContext ??= new AudioContext());
  const buffer = await context.decodeAudioData(new Uint8Array(wav).buffer);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  return {
    play: () =>
      new Promise((resolve) => {
        source.addEventListener('ended', () => resolve());
        source.start();
      }),
    release: () => source.disconnect(),
  };
}
