// Synthesises the red-warning beep into src/assets/sounds/beep.wav.
import { writeFileSync } from 'node:fs';
import { resolveAppPath } from './paths.mjs';

const OUTPUT_FILE = resolveAppPath('src/assets/sounds/beep.wav');
const SAMPLE_RATE_HZ = 48_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;

// Fast pulses sound more urgent than a steady tone, and a car's Bluetooth
// audio may wake too late to play the first one.
const PULSE_COUNT = 3;
const PULSE_PERIOD_SEC = 0.13;
const PULSE_DURATION_SEC = 0.095;
const FADE_DURATION_SEC = 0.004;

// Phone speakers are loudest from 2 to 4 kHz, where road noise is weak. The
// amplitudes add up to less than 1, so the mix cannot clip.
const PARTIALS = [
  { frequencyHz: 2000, amplitude: 0.55 },
  { frequencyHz: 3000, amplitude: 0.42 },
];

function computeSample(timeSec: number): number {
  const pulseTimeSec = timeSec % PULSE_PERIOD_SEC;
  const edgeDistanceSec = Math.min(
    pulseTimeSec,
    PULSE_DURATION_SEC - pulseTimeSec
  );
  const envelope = Math.max(
    0,
    Math.min(1, edgeDistanceSec / FADE_DURATION_SEC)
  );
  const tone = PARTIALS.reduce(
    (sum, { frequencyHz, amplitude }) =>
      sum + amplitude * Math.sin(2 * Math.PI * frequencyHz * timeSec),
    0
  );
  return envelope * tone;
}

/** Encodes `samples` (-1 to 1) as a mono 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(
      Math.round(sample * 0x7fff),
      WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE
    )
  );
  return wav;
}

const sampleCount = Math.round(PULSE_COUNT * PULSE_PERIOD_SEC * SAMPLE_RATE_HZ);
const samples = Array.from({ length: sampleCount }, (_, index) =>
  computeSample(index / SAMPLE_RATE_HZ)
);
writeFileSync(OUTPUT_FILE, encodeWav(samples));
