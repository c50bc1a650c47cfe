// Splitting ffmpeg's output into frames, wherever the pipe breaks it.
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { parsePamStream } from '../../src/media/video';

const HEADER = Buffer.from(
  'P7\nWIDTH 3\nHEIGHT 2\nDEPTH 4\nMAXVAL 255\nTUPLTYPE RGB_ALPHA\nENDHDR\n'
);

it('recovers every frame for any chunk size', async () => {
  const framesArbitrary = fc.array(
    fc.uint8Array({ minLength: 24, maxLength: 24 })
  );
  await fc.assert(
    fc.asyncProperty(
      framesArbitrary,
      fc.integer({ min: 1, max: 300 }),
      async (frames, chunkSize) => {
        const bytes = Buffer.concat(frames.flatMap(pixels => [HEADER, pixels]));
        const chunks = [];
        for (let start = 0; start < bytes.length; start += chunkSize) {
          chunks.push(bytes.subarray(start, start + chunkSize));
        }

        const images = [];
        for await (const image of parsePamStream(Readable.from(chunks))) {
          images.push(image);
        }
        expect(images).toMatchObject(
          frames.map(pixels => ({ pixels, width: 3, height: 2 }))
        );
      }
    ),
    { seed: 1 }
  );
});
