import { createRandom } from '../random';
import {
  blurShape,
  clipShape,
  type Curve,
  drawBead,
  drawLeaf,
  drawLine,
  drawSolid,
  getCurvePoint,
  interpolate,
  moveShape,
  repeatShape,
  toGray,
} from '../shapes';

const HEAD_OUTLINE =
  'M-150-190C-172-160-184-125-187-92C-187-80-184-72-188-60C-198-35-214-8-226 14C-233 28-224 36-212 38L-197 44C-195 52-201 61-204 68C-203 75-195 78-189 82C-196 86-199 92-196 99C-192 106-183 108-182 118C-183 130-190 144-183 160C-175 178-150 180-125 176C-105 174-88 176-80 192C-70 220-74 258-104 308C-60 328-10 292 40 282C80 274 120 282 152 256C115 215 95 160 100 100C150 60 190 0 185-90C178-200 90-262-20-260C-80-258-125-230-150-190Z';

function drawVolume(path: string, level: number, width: number): string {
  return blurShape(drawLine(path, level, width), width * 0.36);
}

function drawFace(): string {
  const volumes = [
    drawVolume('M-70-130H80L20 10', 70, 170),
    drawVolume('M20 110 25 240', 56, 110),
    drawVolume('M45 90Q10 190-50 275', 62, 36),
    drawVolume('M-30 50Q-60 120-140 138', 64, 60),
    drawVolume('M-100 25-50 40', 80, 96),
    drawVolume('M-100 184Q0 165 26 70', 36, 22),
    drawVolume('M-168-92Q-135-102-95-80', 64, 24),
    drawVolume('M-166-58-128-52', 30, 34),
    drawVolume('M-182-42-208 16', 48, 20),
    drawVolume('M-187 20-182 22', 62, 24),
    drawVolume('M-163 22Q-150 50-150 84', 44, 12),
    drawVolume('M-162 144-154 146', 60, 34),
    drawVolume('M-182 114-160 112', 32, 12),
  ].join('');
  const features = [
    `<path d="M-160-60Q-140-64-118-44Q-140-36-158-40Z" fill="${toGray(50)}"/>`,
    drawLine('M-164-62Q-140-70-112-44', 58, 6),
    drawLine('M-160-56Q-140-60-118-43', 30, 3.5),
    drawLine('M-158-36Q-140-32-120-40', 54, 4),
    drawLine('M-152-52V-45', 36, 7),
    drawLine('M-180-86Q-140-102-100-72', 64, 5),
    drawLine('M-205 32Q-192 25-182 34', 24, 6),
    drawLine('M-178 6Q-162 20-174 35', 40, 3.5),
    drawLine('M-198 69Q-182 70-164 80', 50, 9),
    drawLine('M-190 94Q-180 96-168 89', 52, 12),
    drawLine('M-192 81Q-174 80-156 86', 24, 4.5),
  ].join('');
  return clipShape(
    drawSolid(HEAD_OUTLINE, 32) + volumes + blurShape(features, 1.5),
    HEAD_OUTLINE,
  );
}

function drawEar(): string {
  return blurShape(
    drawSolid('M2-22C10-58 62-56 60-8C58 22 42 34 32 54C18 68 2 54 4 36Z', 70) +
      drawLine('M8-24C18-50 54-46 52-8C50 18 36 30 24 50', 84, 10) +
      drawLine('M22-20C34-30 42-10 32 8L18 18', 52, 10),
    2,
  );
}

/** A rounded band of hair with an engraved centre line. */
function drawStrand(path: string, level: number, width: number): string {
  return (
    drawLine(path, level - 22, width + 4) +
    drawLine(path, level - 7, width) +
    drawLine(path, level, width * 0.6) +
    drawLine(path, level - 13, 2)
  );
}

function drawCurl(level: number): string {
  return (
    `<path d="M-15 0C-30 30 12 44-8 80C36 58 14 26 17 0Q0-14-15 0Z" fill="${toGray(level)}" stroke="${toGray(level - 20)}" stroke-width="3"/>` +
    drawLine('M-6 2C-14 26 14 40 4 64M7 2C2 22 18 36 14 52', level - 13, 2.5)
  );
}

/** Covers the area between two curves with overlapping rows of curls. */
function drawCurls(
  firstRow: Curve,
  lastRow: Curve,
  rowCount: number,
  scale: number,
): string {
  const random = createRandom('curls');
  return repeatShape(rowCount, (_, rowRatio) =>
    repeatShape(17, (__, ratio) => {
      const [firstX, firstY] = getCurvePoint(firstRow, ratio);
      const [lastX, lastY] = getCurvePoint(lastRow, ratio);
      const x = interpolate(firstX, lastX, rowRatio) + random() * 14;
      const y = interpolate(firstY, lastY, rowRatio) + random() * 14;
      const level = 90 - (Math.hypot(x, y + 60) / 220) ** 2 * 32;
      const degrees = interpolate(60, -15, ratio) + (random() - 0.5) * 55;
      return moveShape(drawCurl(level), x, y, scale, degrees);
    }),
  );
}

function drawLongHair(): string {
  const hairline: Curve = [-128, -218, -215, -150, -70, -150, -32, -40];
  const strands = repeatShape(17, (index, ratio) => {
    const curve: Curve = [
      ...getCurvePoint(hairline, ratio),
      interpolate(-30, -10, ratio),
      interpolate(-315, -40, ratio),
      interpolate(205, 60, ratio),
      interpolate(-270, 0, ratio),
      interpolate(190, 112, ratio ** 2),
      interpolate(-60, 84, ratio),
    ];
    const path = repeatShape(50, (step, progress) => {
      const [x, y] = getCurvePoint(curve, progress);
      const wave = Math.sin(progress * 19 + index * 0.55) * (2 + ratio * 9);
      return `${step === 0 ? 'M' : 'L'}${x - wave * 0.5} ${y + wave}`;
    });
    return drawStrand(path, 52 + 36 * Math.sin(ratio * 2.2), 19);
  });
  const bun = repeatShape(7, (index, ratio) => {
    const radius = interpolate(72, 10, ratio);
    const coil = `M${-radius} 0A${radius} ${radius} 0 1 1 ${-radius * 0.7} ${radius * 0.5}`;
    return moveShape(
      drawStrand(coil, 54 + ratio * 36, 20),
      205,
      -8,
      1,
      index * 75,
    );
  });
  const ringlets = repeatShape(4, index =>
    moveShape(
      drawStrand('M0 0C30 30-10 55 16 85S10 135 40 150', 70 - index * 6, 15),
      84 + index * 17,
      74 - index * 7,
      1,
      -index * 4,
    ),
  );
  return ringlets + strands + bun;
}

function drawLaurelBand(): string {
  const band: Curve = [135, 0, 90, -90, 10, -170, -85, -212];
  return repeatShape(7, (_, ratio) => {
    const [x, y] = getCurvePoint(band, 1 - ratio);
    const degrees = interpolate(-62, -26, ratio);
    const leaf = drawLeaf(80 + 11 * Math.sin(ratio * Math.PI));
    return (
      moveShape(leaf, x, y, 0.92, degrees + 25) +
      moveShape(leaf, x, y, 0.92, degrees - 25)
    );
  });
}

export function drawLaureateLiberty(): string {
  return drawFace() + drawEar() + drawLongHair() + drawLaurelBand();
}

export function drawQueen(): string {
  const upperEdge: Curve = [-168, -276, -80, -262, 20, -180, 78, -84];
  const diadem =
    drawSolid(
      'M-146-196-168-268C-80-254 16-176 72-78L56-66C0-130-70-180-146-196Z',
      82,
    ) +
    drawLine('M-144-203C-70-186 0-136 58-72', 96, 8) +
    repeatShape(14, (_, ratio) =>
      drawLine(`M${getCurvePoint(upperEdge, ratio)}h0`, 95, 21 - ratio * 7),
    ) +
    repeatShape(6, (_, ratio) =>
      moveShape(
        drawSolid('M0-17 12 0 0 17-12 0Z', 98),
        ...getCurvePoint([-134, -231, -90, -218, -50, -196, -8, -160], ratio),
        1 - ratio * 0.4,
        15 + ratio * 25,
      ),
    );
  const necklace = repeatShape(11, (_, ratio) =>
    drawLine(
      `M${getCurvePoint([-74, 240, -20, 246, 60, 226, 112, 192], ratio)}h0`,
      74,
      16,
    ),
  );
  return drawFace() + necklace + drawEar() + drawLongHair() + diadem;
}

export function drawKing(): string {
  const hairline: Curve = [-128, -196, -10, -130, 70, -150, 88, 48];
  const crown: Curve = [-95, -240, 90, -325, 250, -140, 135, 10];
  const temple = drawCurls(
    [-70, -140, -50, -110, -30, -80, -24, -44],
    [-30, -160, 10, -130, 30, -120, 30, -96],
    2,
    0.8,
  );
  return drawFace() + temple + drawCurls(hairline, crown, 5, 0.95) + drawEar();
}

export function drawBeardedKing(): string {
  const beard = drawCurls(
    [-165, 160, -100, 175, -20, 140, 0, 50],
    [-160, 118, -90, 125, -50, 60, -28, -20],
    3,
    0.62,
  );
  const moustache = repeatShape(3, index =>
    moveShape(
      drawStrand('M-196 54Q-160 50-140 88', 62 + index * 3, 9),
      index * 2,
      index * 7 - 4,
    ),
  );
  const ribbon =
    drawStrand('M140 10C220 40 160 110 222 170', 46, 20) +
    drawStrand('M140 10C180 80 130 120 170 200', 50, 20);
  return (
    ribbon +
    drawKing() +
    beard +
    moustache +
    drawLaurelBand() +
    drawBead(142, 12, 16)
  );
}
