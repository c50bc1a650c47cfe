// Decodes a video file with ffmpeg, upright and at the app's inference rate.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { SourceImage } from '@gapwise/shared/vision/sampler';
import { assertReadableFile } from '../cli/assertReadableFile';
import { InputError } from '../cli/inputError';
import { createSourceImage, MAX_IMAGE_SIDE } from './sourceImage';

export const FRAME_INTERVAL_MS = 100;

export interface VideoFrame {
  /** Milliseconds from the start of the video. */
  t: number;
  image: SourceImage;
}

const VIDEO_FILTERS = [
  // Rounding up selects the last frame at or before each timestamp.
  `fps=${1000 / FRAME_INTERVAL_MS}:round=up`,
  `scale='min(iw*sar,${MAX_IMAGE_SIDE}*min(1,dar))':'ow/dar'`,
];
const PAM_HEADER = /^P7\nWIDTH (\d+)\nHEIGHT (\d+)\n.*?ENDHDR\n/s;
const MAX_PAM_HEADER_BYTES = 128;

/** Splits concatenated RGBA PAM images, whose headers state their size. */
export async function* parsePamStream(
  stream: AsyncIterable<Buffer>
): AsyncGenerator<SourceImage> {
  let chunks: Buffer[] = [];
  let missingByteCount = 0;
  for await (const chunk of stream) {
    chunks.push(chunk);
    missingByteCount -= chunk.length;
    while (missingByteCount <= 0) {
      const bytes = Buffer.concat(chunks);
      const header = PAM_HEADER.exec(
        bytes.toString('latin1', 0, MAX_PAM_HEADER_BYTES)
      );
      if (!header) break;
      const [width, height] = header.slice(1).map(Number);
      const start = header[0].length;
      const end = start + width * height * 4;
      missingByteCount = end - bytes.length;
      if (missingByteCount > 0) break;
      yield createSourceImage(bytes.subarray(start, end), width, height);
      chunks = [bytes.subarray(end)];
    }
  }
}

export async function* readVideoFrames(
  path: string
): AsyncGenerator<VideoFrame> {
  await assertReadableFile(path);
  const ffmpeg = spawn(
    'ffmpeg',
    [
      // A playlist must not make ffmpeg open a network address.
      ...['-protocol_whitelist', 'file', '-i', `file:${path}`],
      ...['-vf', VIDEO_FILTERS.join(',')],
      ...['-f', 'image2pipe', '-c:v', 'pam', '-pix_fmt', 'rgba', '-'],
    ],
    { stdio: ['ignore', 'pipe', 'ignore'] }
  );
  await once(ffmpeg, 'spawn').catch(() => {
    throw new InputError(`${path}: reading a video needs ffmpeg on the PATH`);
  });
  const closed = once(ffmpeg, 'close');

  try {
    let frameCount = 0;
    for await (const image of parsePamStream(ffmpeg.stdout)) {
      yield { t: frameCount++ * FRAME_INTERVAL_MS, image };
    }
    const [exitCode] = await closed;
    if (exitCode !== 0 || frameCount === 0) {
      throw new InputError(`${path}: not a readable video`);
    }
  } finally {
    ffmpeg.kill();
  }
}
