import {
  blurShape,
  type Curve,
  drawBead,
  drawDome,
  drawLeaf,
  drawLine,
  drawRing,
  drawSolid,
  drawStar,
  getCurvePoint,
  interpolate,
  mirrorShape,
  moveShape,
  repeatRadially,
  repeatShape,
  rotateShape,
} from '../shapes';

function drawFeather(length: number, level: number): string {
  return (
    drawSolid(
      `M-12 0C-24 ${-length * 0.5}-22 ${-length * 0.9} 0 ${-length}C18 ${-length * 0.85} 22 ${-length * 0.5} 12 0Z`,
      level,
    ) +
    repeatShape(Math.floor(length / 11) - 1, index =>
      drawLine(`M-12 ${-index * 11 - 14}l12 10 12-10`, level - 7, 2),
    ) +
    drawLine(`M0 0V${-length * 0.9}`, level + 9, 4)
  );
}

function drawWing(): string {
  const bone: Curve = [50, 10, 170, -10, 90, -150, 190, -178];
  const drawFeatherRow = (count: number, scale: number, level: number) =>
    repeatShape(count, (_, ratio) =>
      moveShape(
        drawFeather(interpolate(120, 190, Math.sin(ratio * 2)) * scale, level),
        ...getCurvePoint(bone, ratio),
        1,
        interpolate(172, 68, ratio),
      ),
    );
  return (
    drawFeatherRow(15, 1, 34) +
    drawFeatherRow(14, 0.62, 50) +
    drawLine(`M${bone.slice(0, 2)}C${bone.slice(2)}`, 62, 26) +
    repeatShape(16, (_, ratio) =>
      moveShape(
        drawLeaf(66, 32),
        ...getCurvePoint(bone, ratio),
        0.56,
        interpolate(172, 76, ratio),
      ),
    )
  );
}

export function drawEagle(): string {
  const tail = repeatShape(4, index =>
    mirrorShape(
      moveShape(drawFeather(165, 34 + index * 5), 0, 110, 1, 147 + index * 11),
    ),
  );
  const branch =
    drawLine('M40 232Q140 226 220 160', 36, 8) +
    repeatShape(3, index => {
      const sprig =
        moveShape(drawLeaf(42), 0, 0, 0.56, 15) +
        moveShape(drawLeaf(42), 0, 0, 0.56, 92);
      return moveShape(sprig, 214 - index * 32, 166 + index * 20);
    });
  const leg =
    drawLine(
      'M84 160 116 208M116 208l-22 26M116 208l4 32M116 208l26 16',
      58,
      12,
    ) + drawDome('M20 90C60 60 110 120 96 176C60 176 30 150 20 90Z');
  const bodyWidths = [20, 38, 50, 58, 60, 54, 42, 30, 22, 20];
  const plumage = bodyWidths.map((halfWidth, row) =>
    repeatShape(Math.round(halfWidth / 12) + 1, (_, ratio) => {
      const x = interpolate(-halfWidth, halfWidth, ratio);
      return moveShape(
        drawLeaf(84 - Math.abs(x) * 0.35, 36),
        x,
        96 - row * 28,
        0.56,
        180 - x * 0.3,
      );
    }),
  );
  const head =
    drawDome(
      'M36-130C44-180 44-236-6-242C-34-244-52-236-60-222L-56-190C-34-184-30-160-36-130Z',
    ) +
    drawSolid(
      'M-52-226C-86-228-104-206-94-180C-88-194-76-198-62-198L-82-186C-64-182-50-188-38-198Z',
      56,
    ) +
    drawLine('M-44-224-14-220', 82, 7) +
    drawLine('M-28-212h0', 22, 12);
  return (
    tail + mirrorShape(drawWing() + branch + leg) + head + plumage.join('')
  );
}

export function drawSun(): string {
  const straightRay =
    drawSolid('M-14-120 0-300 14-120Z', 42) + drawLine('M0-125V-240', 56, 5);
  const wavyRay = drawSolid(
    'M-11-120C-28-160 6-176-10-212C-18-240 6-256 0-290C20-254 0-240 8-214C26-176-4-160 11-120Z',
    46,
  );
  const halfFace =
    blurShape(
      drawLine('M56 24h0', 86, 50) + drawLine('M34-26H56', 46, 30),
      11,
    ) +
    blurShape(
      drawLine('M10-36Q40-66 80-36', 80, 7) +
        drawSolid('M22-22Q46-44 70-22Q46-8 22-22Z', 68) +
        drawLine('M46-24h0', 34, 13),
      1,
    );
  const nose = blurShape(drawLine('M0-30V22M-13 26H13', 94, 17), 4);
  const mouth = blurShape(
    drawSolid('M-34 60Q-12 44 0 51Q12 44 34 60Q0 88-34 60Z', 80) +
      drawLine('M-34 60Q0 66 34 60', 40, 4),
    1.5,
  );
  return (
    repeatRadially(16, straightRay + rotateShape(wavyRay, 11.25)) +
    drawBead(0, 0, 124) +
    drawRing(125, 20, 4) +
    mirrorShape(halfFace) +
    nose +
    mouth
  );
}

export function drawRays(innerRadius: number, outerRadius: number): string {
  const cluster = repeatShape(5, index => {
    const tipRadius = outerRadius - Math.abs(index - 2) * 26;
    return rotateShape(
      drawSolid(
        `M-3 ${-innerRadius}L-9 ${12 - tipRadius}L0 ${-tipRadius}L9 ${12 - tipRadius}L3 ${-innerRadius}Z`,
        26,
      ),
      (index - 2) * 4.5,
    );
  });
  return repeatRadially(16, cluster);
}

export function drawLibertyCap(): string {
  return (
    drawRays(110, 310) +
    drawDome(
      'M-112 96C-116 30-90-20-66-52C-96-36-132-50-122-88C-100-150 10-160 62-96C100-50 116 30 112 96Z',
    ) +
    blurShape(
      drawLine(
        'M-66-52Q-50-84-20-92M-50 20Q-20-40 24-60M10 30Q44 0 56-36',
        42,
        9,
      ),
      4,
    ) +
    drawSolid('M-118 66Q0 34 118 66V120Q0 88-118 120Z', 70) +
    '<text y="92" font-family="C059" font-weight="bold" font-size="35" text-anchor="middle" fill="#555">LIBERTAD</text>'
  );
}

export function drawRadiantStar(): string {
  return drawRays(70, 315) + drawStar(235);
}
