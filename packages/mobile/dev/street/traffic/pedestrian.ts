// A person who walks from right to left, drawn limb by limb.
import { darkenColor, lightenColor } from '../rendering/color';
import type { SceneObject } from '../rendering/sceneObject';
import { createCircle, fillPolygons, SHADOW_COLOR } from '../rendering/shapes';
import { drawInPlane } from '../rendering/view';

// Outlines are in metres from the feet of a figure 1.75 m tall, with y down.
const JACKET = new Path2D(
  'M-.07-1.49Q-.19-1.46-.19-1.3L-.16-.86Q0-.82.17-.86L.19-1.32Q.19-1.46.07-1.5Z'
);
const COAT = new Path2D(
  'M-.06-1.49Q-.18-1.45-.18-1.3L-.13-1.08-.2-.7Q0-.65.22-.7L.13-1.08.17-1.32Q.18-1.46.06-1.5Z'
);
const SHIRT = new Path2D('M-.08-1.49L0-1.49-.05-1.25-.06-.87-.12-.87-.12-1.3Z');
const HEAD = new Path2D(
  'M-.05-1.47L-.05-1.53Q-.11-1.53-.11-1.6L-.125-1.62-.11-1.66Q-.1-1.74-.01-1.74Q.08-1.73.08-1.63L.04-1.54.05-1.48Z'
);
const SHORT_HAIR = new Path2D(
  'M-.115-1.68Q-.1-1.77 0-1.76Q.11-1.74.09-1.62L.05-1.56 0-1.63-.03-1.68Z'
);
const LONG_HAIR = new Path2D(
  'M-.115-1.67Q-.1-1.77 0-1.76Q.12-1.74.11-1.58L.15-1.4Q.05-1.36 0-1.44L-.03-1.67Z'
);
const FIGURE_HEIGHT_M = 1.75;
/** Slimmer figures are only a few pixels wide in the model's input. */
const FIGURE_WIDTH_SCALE = 1.15;
/** Distance covered in one walk cycle of two steps. */
const STRIDE_LENGTH_M = 1.1;

const OUTFITS = [
  {
    heightM: 1.76,
    torso: JACKET,
    hair: SHORT_HAIR,
    topColor: '#27406b',
    trouserColor: '#2b2d35',
    skinColor: '#e0ac88',
    hairColor: '#35261e',
  },
  {
    heightM: 1.68,
    torso: COAT,
    hair: LONG_HAIR,
    topColor: '#b8402f',
    trouserColor: '#22242c',
    skinColor: '#edc0a0',
    hairColor: '#5a3420',
  },
  {
    heightM: 1.78,
    torso: JACKET,
    hair: SHORT_HAIR,
    topColor: '#d99a2b',
    trouserColor: '#263a58',
    skinColor: '#94603f',
    hairColor: '#17130f',
  },
  {
    heightM: 1.7,
    torso: JACKET,
    hair: LONG_HAIR,
    topColor: '#6b3f86',
    trouserColor: '#2c3140',
    skinColor: '#cf9870',
    hairColor: '#1e1815',
  },
];
type Outfit = (typeof OUTFITS)[number];

interface Segment {
  /** Relative to the previous segment. Positive swings forwards. */
  angleRad: number;
  lengthM: number;
  widthM: number;
  color: string;
}

function drawLimb(
  context: CanvasRenderingContext2D,
  jointX: number,
  jointY: number,
  segments: Segment[]
) {
  context.save();
  context.translate(jointX, jointY);
  context.lineCap = 'round';
  for (const { angleRad, lengthM, widthM, color } of segments) {
    context.rotate(angleRad);
    context.strokeStyle = color;
    context.lineWidth = widthM;
    context.beginPath();
    context.moveTo(0, 0);
    context.lineTo(0, lengthM);
    context.stroke();
    context.translate(0, lengthM);
  }
  context.restore();
}

function createLeg(phaseRad: number, color: string): Segment[] {
  // The knee bends most while the leg swings forwards.
  const kneeBendRad = 0.08 + 0.6 * Math.max(0, Math.cos(phaseRad + 0.5)) ** 2;
  return [
    {
      angleRad: 0.09 + 0.24 * Math.sin(phaseRad),
      lengthM: 0.43,
      widthM: 0.165,
      color,
    },
    { angleRad: -kneeBendRad, lengthM: 0.42, widthM: 0.12, color },
    { angleRad: 1.4, lengthM: 0.14, widthM: 0.085, color: '#1a1a1e' },
  ];
}

function createArm(
  phaseRad: number,
  color: string,
  skinColor: string
): Segment[] {
  const swing = Math.sin(phaseRad);
  return [
    { angleRad: 0.22 * swing - 0.05, lengthM: 0.29, widthM: 0.11, color },
    { angleRad: 0.35 + 0.2 * swing, lengthM: 0.25, widthM: 0.088, color },
    { angleRad: 0, lengthM: 0.07, widthM: 0.072, color: skinColor },
  ];
}

function drawFigure(
  context: CanvasRenderingContext2D,
  outfit: Outfit,
  phaseRad: number
) {
  const { topColor, trouserColor, skinColor } = outfit;
  const oppositePhaseRad = phaseRad + Math.PI;
  const fillPath = (path: Path2D, style: string | CanvasGradient) => {
    context.fillStyle = style;
    context.fill(path);
  };
  const scale = outfit.heightM / FIGURE_HEIGHT_M;
  context.scale(scale * FIGURE_WIDTH_SCALE, scale);
  context.translate(0, 0.025 * Math.sin(phaseRad) ** 2);

  const torsoShading = context.createLinearGradient(-0.2, 0, 0.2, 0);
  torsoShading.addColorStop(0, lightenColor(topColor, 0.15));
  torsoShading.addColorStop(1, darkenColor(topColor, 0.3));

  drawLimb(
    context,
    -0.12,
    -1.4,
    createArm(phaseRad, darkenColor(topColor, 0.35), skinColor)
  );
  drawLimb(context, -0.03, -0.9, createLeg(oppositePhaseRad, trouserColor));
  drawLimb(
    context,
    0.04,
    -0.9,
    createLeg(phaseRad, lightenColor(trouserColor, 0.07))
  );
  fillPath(outfit.torso, torsoShading);
  fillPath(SHIRT, '#ece7de');
  fillPath(HEAD, skinColor);
  fillPath(outfit.hair, outfit.hairColor);
  drawLimb(
    context,
    0.13,
    -1.4,
    createArm(oppositePhaseRad, topColor, skinColor)
  );
}

export function createPedestrianObject(
  { x, z }: { x: number; z: number },
  index: number
): SceneObject {
  // The index keeps the group from walking in step.
  const phaseRad = 2 * index - (2 * Math.PI * x) / STRIDE_LENGTH_M;
  const shadow = createCircle(0.42, (u, v) => [
    x + 0.35 + u + v,
    0,
    z + 0.25 + v,
  ]);
  return {
    z,
    draw(view) {
      fillPolygons(view, [shadow], SHADOW_COLOR);
      drawInPlane(view, [x, 0, z], context =>
        drawFigure(context, OUTFITS[index % OUTFITS.length], phaseRad)
      );
    },
  };
}
