import type { Random } from './random';
import {
  blurGrid,
  clampUnit,
  type Color,
  createGrid,
  createNoise,
  encodeImage,
  getSample,
  getSlope,
  type Grid,
  GRID_SIZE,
  mixColors,
} from './raster';

type Palette = Record<
  'shadow' | 'midtone' | 'highlight' | 'patina' | 'toning',
  Color
>;

const PALETTES = {
  silver: {
    shadow: [30, 29, 30],
    midtone: [166, 165, 162],
    highlight: [255, 254, 250],
    patina: [52, 46, 40],
    toning: [150, 116, 70],
  },
  nickel: {
    shadow: [36, 35, 31],
    midtone: [166, 162, 151],
    highlight: [250, 248, 238],
    patina: [66, 60, 48],
    toning: [140, 128, 98],
  },
  gold: {
    shadow: [56, 32, 6],
    midtone: [200, 156, 62],
    highlight: [255, 246, 196],
    patina: [92, 56, 14],
    toning: [186, 120, 44],
  },
  brass: {
    shadow: [48, 36, 12],
    midtone: [178, 148, 74],
    highlight: [250, 236, 176],
    patina: [70, 54, 24],
    toning: [138, 100, 44],
  },
  copper: {
    shadow: [44, 18, 10],
    midtone: [182, 104, 64],
    highlight: [255, 214, 178],
    patina: [60, 32, 22],
    toning: [118, 62, 58],
  },
  bronze: {
    shadow: [22, 14, 10],
    midtone: [118, 84, 58],
    highlight: [230, 196, 154],
    patina: [32, 30, 22],
    toning: [66, 78, 58],
  },
} satisfies Record<string, Palette>;

export type Metal = keyof typeof PALETTES;

export type Finish = {
  metal: Metal;
  /** The inner disc of a bimetallic coin. */
  coreMetal?: Metal;
  /** From 0 (mint lustre) to 1 (dull, scratched and patinated). */
  wear: number;
};

/** Radius of a bimetallic core, as a fraction of the coin's radius. */
const CORE_RADIUS = 0.67;
const RELIEF_STEEPNESS = 11;
/** Extra steepness of broad forms, such as a cheek or a sail. */
const VOLUME_STEEPNESS = 21;

function createScratches(random: Random, count: number): Grid {
  const depths = createGrid(() => 0);
  for (let scratch = 0; scratch < count; scratch++) {
    const startX = random() * GRID_SIZE;
    const startY = random() * GRID_SIZE;
    const angle = random() * 2 * Math.PI;
    const length = 4 + random() ** 4 * 170;
    const depth = random() * (length < 14 ? 0.2 : 0.06);
    for (let step = 0; step < length; step++) {
      const x = Math.round(startX + step * Math.cos(angle + step / 900));
      const y = Math.round(startY + step * Math.sin(angle + step / 900));
      depths[y * GRID_SIZE + x] = depth * Math.sin((Math.PI * step) / length);
    }
  }
  return blurGrid(depths, 1);
}

/** Brightness of metal under a key light at the top left and a weak fill. */
function getReflection(slopeX: number, slopeY: number): number {
  const normalLength = Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
  const key = Math.max(0, (0.42 * slopeX + 0.58 * slopeY + 0.7) / normalLength);
  const fill = Math.max(
    0,
    (-0.85 * slopeX - 0.2 * slopeY + 0.48) / normalLength,
  );
  return 0.39 * key + 0.88 * key ** 3.4 + 0.26 * fill ** 10;
}

/** Shades `heights` as a struck metal disc and returns a PNG data URL. */
export function shadeMetal(
  heights: Grid,
  finish: Finish,
  random: Random,
): string {
  const { metal, coreMetal, wear } = finish;
  const grain = createNoise(random, 1);
  const mottling = createNoise(random, 7);
  const stains = createNoise(random, 55);
  const scratches = createScratches(random, 120 + wear * 900);
  const surroundings = blurGrid(heights, 10);
  const surface = createGrid(
    index =>
      getSample(heights, index) -
      getSample(scratches, index) +
      getSample(grain, index) * 0.003 +
      getSample(mottling, index) * 0.008 * wear,
  );
  const lustreAngle = 0.7 + random() * 0.5;

  return encodeImage((index, x, y) => {
    const height = getSample(heights, index);
    const speck = getSample(grain, index);
    const spot = getSample(mottling, index);
    const stain = getSample(stains, index);
    const radius = Math.sqrt(x * x + y * y);
    const palette: Palette =
      PALETTES[coreMetal && radius < CORE_RADIUS ? coreMetal : metal];
    const [slopeX, slopeY] = getSlope(surface, index);
    const [volumeSlopeX, volumeSlopeY] = getSlope(surroundings, index);
    const volumeSteepness = VOLUME_STEEPNESS * height;
    const prominence = height - getSample(surroundings, index);
    const lustre = Math.cos(Math.atan2(y, x) - lustreAngle) ** 8 - 0.25;
    const seam = coreMetal
      ? clampUnit(1.4 - Math.abs(radius - CORE_RADIUS) * 300)
      : 0;
    const brightness =
      getReflection(
        slopeX * RELIEF_STEEPNESS + volumeSlopeX * volumeSteepness,
        slopeY * RELIEF_STEEPNESS + volumeSlopeY * volumeSteepness,
      ) +
      lustre *
        0.46 *
        (1 - 0.8 * wear) *
        clampUnit(radius * 2.5) *
        (1 + speck * 0.3) +
      height * (0.06 + 0.2 * wear) -
      0.07 * x -
      0.11 * y -
      0.3 * seam;
    const cleanColor =
      brightness < 0.5
        ? mixColors(palette.shadow, palette.midtone, brightness * 2)
        : mixColors(palette.midtone, palette.highlight, brightness * 2 - 1);
    const toning =
      (0.15 + wear * 0.5) *
      clampUnit(radius ** 3 * 0.55 + stain * 0.45) *
      (1 - height);
    const recess =
      clampUnit(-prominence * 7) * (0.6 + wear * (0.55 + spot * 0.4));
    const tarnish =
      wear *
      clampUnit(
        0.26 + stain * 0.14 + spot * 0.07 + speck * 0.08 - height * 0.6,
      );
    return {
      color: mixColors(
        mixColors(cleanColor, palette.toning, toning),
        palette.patina,
        Math.min(0.88, recess + tarnish),
      ),
      opacity: ((0.992 - radius) * GRID_SIZE) / 2,
    };
  });
}
