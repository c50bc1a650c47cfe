// Pictures with a size in metres, rasterized once and drawn facing the camera.
import { drawInPlane, getPixelsPerMetre, type Point, type View } from './view';

const MIPMAP_COUNT = 6;

export interface Sprite {
  /**
   * Each is half the size of the previous one. They keep distant sprites from
   * shimmering, at less cost than a higher `imageSmoothingQuality`.
   */
  mipmaps: ImageBitmap[];
  widthM: number;
}

export async function loadBitmap(url: string): Promise<ImageBitmap> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return createImageBitmap(image);
}

export async function createSprite(
  bitmap: ImageBitmap,
  widthM: number
): Promise<Sprite> {
  const mipmaps = Array.from({ length: MIPMAP_COUNT }, (_, level) =>
    createImageBitmap(bitmap, {
      resizeWidth: Math.ceil(bitmap.width / 2 ** level),
      resizeHeight: Math.ceil(bitmap.height / 2 ** level),
      resizeQuality: 'medium',
    })
  );
  return { mipmaps: await Promise.all(mipmaps), widthM };
}

export async function loadSprite(url: string, widthM: number): Promise<Sprite> {
  return createSprite(await loadBitmap(url), widthM);
}

/** `base` is the middle of the sprite's bottom edge. */
export function drawSprite(
  view: View,
  { mipmaps, widthM }: Sprite,
  base: Point
): void {
  const [fullSize] = mipmaps;
  const heightM = (widthM * fullSize.height) / fullSize.width;
  const widthPx = widthM * getPixelsPerMetre(view, base[2]);
  const bitmap = mipmaps.findLast(({ width }) => width >= widthPx) ?? fullSize;
  drawInPlane(view, base, context =>
    context.drawImage(bitmap, -widthM / 2, -heightM, widthM, heightM)
  );
}
