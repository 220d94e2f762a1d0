import {
  clipShape,
  type Curve,
  drawBead,
  drawDome,
  drawLeaf,
  drawLine,
  drawRing,
  drawSolid,
  drawStar,
  drawText,
  getCurvePoint,
  interpolate,
  mirrorShape,
  moveShape,
  repeatRadially,
  repeatShape,
  rotateShape,
} from '../shapes';

const SHIELD_OUTLINE =
  'M-160-180H160V70C160 170 60 175 0 215C-60 175-160 170-160 70Z';

/** Two laurel branches tied at the bottom, each spanning `spanDegrees`. */
export function drawWreath(radius: number, spanDegrees = 145): string {
  const sprig =
    drawLine('M20-1-50-3', 34, 7) +
    moveShape(drawLeaf(44), 0, 0, 0.88, -116) +
    moveShape(drawLeaf(44), 0, 0, 0.84, -48) +
    moveShape(drawLeaf(58), -6, 0, 0.8, -82) +
    drawLine('M10 0-8 36', 34, 4) +
    drawBead(-9, 40, 9);
  const sprigCount = Math.round((radius * spanDegrees) / 3900);
  const branch = repeatShape(sprigCount, (_, ratio) =>
    rotateShape(
      moveShape(sprig, 0, radius),
      interpolate(spanDegrees, 12, ratio),
    ),
  );
  const bow =
    mirrorShape(
      drawLine('M-50-6 60 34', 36, 8) +
        drawLine('M0 0C40-56 84-14 0 0C26 18 8 36 30 52', 58, 12),
    ) + drawBead(0, 0, 15);
  return mirrorShape(branch) + moveShape(bow, 0, radius);
}

/** A royal crown whose band rests on the origin. */
function drawCrown(): string {
  const arches: Curve[] = [
    [112, -50, 190, -150, 80, -178, 6, -140],
    [58, -56, 100, -140, 50, -168, 4, -140],
  ];
  const archShapes = arches.map(
    arch =>
      drawLine(`M${arch.slice(0, 2)}C${arch.slice(2)}`, 36, 22) +
      repeatShape(12, (_, ratio) =>
        drawBead(...getCurvePoint(arch, ratio), 8.5),
      ),
  );
  const fleuron = repeatShape(3, index =>
    moveShape(drawLeaf(60, 38), 0, 0, 0.42, (index - 1) * 52),
  );
  return (
    drawSolid('M-105-30C-140-130-40-140 0-130C40-140 140-130 105-30Z', 16) +
    mirrorShape(archShapes.join('')) +
    drawLine('M0-50V-150', 38, 24) +
    repeatShape(5, index => drawBead(0, -78 - index * 17, 9)) +
    repeatShape(5, index =>
      moveShape(
        fleuron,
        (index - 2) * 52,
        -38 + (index - 2) ** 2 * 2.5,
        1,
        (index - 2) * 8,
      ),
    ) +
    drawSolid('M-116-30Q0-52 116-30L106 6Q0-14-106 6Z', 48) +
    drawLine('M-116-30Q0-52 116-30M-106 6Q0-14 106 6', 66, 8) +
    repeatShape(7, index =>
      moveShape(
        drawSolid('M-12 0 0-9 12 0 0 9Z', 74),
        (index - 3) * 30,
        -22 + (index - 3) ** 2 * 0.8,
      ),
    ) +
    drawBead(0, -164, 17) +
    drawLine('M0-180V-214M-14-200H14', 50, 9)
  );
}

export function drawCastle(): string {
  const drawMasonry = (path: string, level: number) =>
    drawSolid(path, level) +
    clipShape(
      repeatShape(14, row =>
        drawLine(
          `M-90 ${row * 14 - 100}h180` +
            repeatShape(
              8,
              column =>
                `M${column * 24 - 96 + (row % 2) * 12} ${row * 14 - 100}v14`,
            ),
          level - 12,
          1.6,
        ),
      ),
      path,
    );
  const tower =
    drawMasonry(
      'M-17 20V-36L-24-44V-64H-14V-54H-5V-64H5V-54H14V-64H24V-44L17-36V20Z',
      56,
    ) + drawLine('M0-30V-16', 20, 9);
  return (
    mirrorShape(moveShape(tower, 52, 0)) +
    moveShape(tower, 0, -16, 1.25) +
    drawMasonry('M-78 84-70 70V16L-78 8V-2H78V8L70 16V70L78 84Z', 62) +
    drawSolid('M-19 84V48A19 19 0 0 1 19 48V84Z', 18) +
    mirrorShape(drawLine('M46 30V44', 22, 10))
  );
}

function drawFleurDeLis(): string {
  return (
    mirrorShape(
      drawDome(
        'M8 16C14-50 76-52 70-6C66 16 44 18 40 6C54-10 28-20 22 16ZM8 28H22C24 44 38 46 44 38C44 68 10 64 8 28Z',
      ),
    ) +
    drawDome(
      'M0-88C38-44 14-20 9 20L12 56 0 80-12 56-9 20C-14-20-38-44 0-88Z',
    ) +
    drawLine('M-25 22H25', 74, 12)
  );
}

function drawShield(charges: string): string {
  return (
    drawSolid(SHIELD_OUTLINE, 24) +
    clipShape(charges, SHIELD_OUTLINE) +
    drawLine(SHIELD_OUTLINE, 60, 13)
  );
}

function drawQuarteredShield(): string {
  const chains =
    repeatRadially(
      8,
      drawLine('M0 0V58', 44, 5) + drawBead(0, 28, 8) + drawBead(0, 56, 9),
    ) + drawRing(56, 46, 5);
  return drawShield(
    repeatShape(16, index =>
      drawLine(`M${-index * 10}-180V0M0 ${-index * 12}H160`, 31, 3),
    ) +
      moveShape(drawCastle(), -80, -84, 0.76) +
      moveShape(drawFleurDeLis(), 80, -86, 0.86) +
      repeatShape(4, index => drawLine(`M${-134 + index * 35} 8V210`, 48, 17)) +
      moveShape(chains, 80, 80) +
      drawLine('M0-180V215M-160 0H160', 56, 8) +
      drawBead(0, 0, 36) +
      drawRing(37, 74, 7) +
      repeatRadially(3, drawLine('M0-14h0', 90, 14)),
  );
}

export function drawStripedShield(): string {
  return drawShield(
    repeatShape(9, index => drawLine(`M-160 ${-170 + index * 13}H160`, 52, 7)) +
      repeatShape(6, index =>
        drawSolid(`M${-138 + index * 50}-56h26V220h-26Z`, 54),
      ),
  );
}

export function drawCrownedShield(): string {
  return (
    moveShape(drawQuarteredShield(), 0, 85) +
    moveShape(drawCrown(), 0, -112, 1.05)
  );
}

/** The Pillars of Hercules, one at each side of the origin. */
export function drawPillars(): string {
  const pillar =
    drawSolid('M-19-130H19L22 130H-22Z', 44) +
    drawLine('M-9-126-10 126M9-126 10 126', 56, 8) +
    drawSolid(
      'M-32-150H32V-138L22-126H-22L-32-138ZM-28 126H28V142H38V166H-38V142H-28Z',
      56,
    ) +
    drawLine('M-44-40C-70-20-40-8 0 4S66 34 42 56', 24, 32) +
    drawLine('M-44-40C-70-20-40-8 0 4S66 34 42 56', 66, 24) +
    drawLine('M-44 182q11-12 22 0t22 0t22 0t22 0', 40, 7) +
    moveShape(drawCrown(), 0, -156, 0.3);
  return mirrorShape(moveShape(pillar, 248, 50, 0.95));
}

export function drawCrownedGlobes(): string {
  const globe =
    drawBead(0, 0, 104) +
    drawRing(104, 28, 4) +
    mirrorShape(
      drawLine(
        'M0-102V102M0-102C50-60 50 60 0 102M0-102C100-70 100 70 0 102',
        42,
        3,
      ),
    ) +
    drawLine(
      'M-102 0H102M-92-46Q0-26 92-46M-92 46Q0 26 92 46M-62-82Q0-62 62-82M-62 82Q0 62 62 82',
      42,
      3,
    );
  const waves = repeatShape(3, row =>
    drawLine(
      `M${-175 + row * 50} ${186 + row * 26}q12-16 25 0${'t25 0'.repeat(13 - row * 4)}`,
      42,
      11,
    ),
  );
  return (
    waves +
    mirrorShape(moveShape(globe, 72, 62)) +
    moveShape(drawCrown(), 0, -62, 1.1) +
    drawPillars()
  );
}

export function drawCross(): string {
  const arm =
    drawSolid('M-20 0V-210H-70V-250H70V-210H20V0Z', 52) +
    drawLine('M0 0V-230M-56-230H56', 68, 10);
  const lobe = drawLine('M-168-168C-170-350 170-350 168-168', 42, 10);
  const charge = rotateShape(
    moveShape(drawFleurDeLis(), 0, -140, 0.78) +
      moveShape(drawLeaf(46, 36), 0, -244, 0.62),
    45,
  );
  return repeatRadially(4, arm + lobe + charge) + drawBead(0, 0, 36);
}

export function drawRose(): string {
  const petalOutline =
    'M0 0-104-150C-126-226-44-256 0-226C44-256 126-226 104-150Z';
  const petal =
    drawDome(petalOutline) +
    drawLine('M-100-160C-112-222-40-240 0-214C40-240 112-222 100-160', 70, 16);
  const corolla = repeatRadially(5, petal);
  return (
    rotateShape(
      repeatRadially(5, moveShape(drawLeaf(40, 34), 0, -160, 1.15)),
      36,
    ) +
    corolla +
    moveShape(corolla, 0, 0, 0.6, 36) +
    drawLine('M0 0h0', 34, 108) +
    repeatRadially(12, drawBead(0, 42, 10)) +
    repeatRadially(6, drawBead(0, 21, 10)) +
    drawBead(0, 0, 10)
  );
}

export function drawWreathedValue(value: string, unit: string): string {
  return (
    drawWreath(360) +
    moveShape(drawStar(38), 0, -350) +
    drawText(value, 30, 340) +
    drawText(unit, 150, Math.min(110, 640 / unit.length)) +
    drawLine('M-60 205H60', 40, 7)
  );
}
