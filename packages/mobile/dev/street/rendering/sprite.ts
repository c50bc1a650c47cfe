// Pictures with a size in metres, rasterized once and drawn facing the camera.
import { drawInPlane, type Point, type View } from './view';

export interface Sprite {
  bitmap: ImageBitmap;
  widthM: number;
}

export async function loadBitmap(url: string): Promise<ImageBitmap> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return createImageBitmap(image);
}

/** `base` is the middle of the sprite's bottom edge. */
export function drawSprite(
  view: View,
  { bitmap, widthM }: Sprite,
  base: Point
): void {
  const heightM = (widthM * bitmap.height) / bitmap.width;
  drawInPlane(view, base, context =>
    context.drawImage(bitmap, -widthM / 2, -heightM, widthM, heightM)
  );
}
