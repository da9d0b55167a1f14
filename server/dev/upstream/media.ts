import { readFileSync } from 'node:fs';
import wavefile from 'wavefile';

const SAMPLE_RATE_HZ = 24_000;
const NOTE_FREQUENCIES_HZ = [523.25, 659.25, 783.99, 1046.5];
const NOTE_SAMPLE_COUNT = SAMPLE_RATE_HZ / 2;
const PEAK_AMPLITUDE = 8000;

function readAsset(fileName: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(readFileSync(new URL(`assets/${fileName}`, import.meta.url)));
}

/** Four fading notes as 16-bit mono samples. */
const chimeSamples = Int16Array.from(
  NOTE_FREQUENCIES_HZ.flatMap((frequencyHz) =>
    Array.from({ length: NOTE_SAMPLE_COUNT }, (_, index) => {
      const amplitude = PEAK_AMPLITUDE * (1 - index / NOTE_SAMPLE_COUNT);
      return amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ);
    }),
  ),
);

function encodeWav(samples: Int16Array): Uint8Array<ArrayBuffer> {
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return new Uint8Array(file.toBuffer());
}

export const PNG_BYTES = readAsset('lighthouse.png');
export const MP4_BYTES = readAsset('waves.mp4');
export const PCM_BYTES = new Uint8Array(chimeSamples.buffer);
export const WAV_BYTES = encodeWav(chimeSamples);

export function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}
