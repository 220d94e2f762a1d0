import {
  blurShape,
  clipShape,
  drawBead,
  drawDome,
  drawLeaf,
  drawLine,
  drawSolid,
  mirrorShape,
  moveShape,
  repeatShape,
} from '../shapes';
import { drawSun } from './emblems';

const SCENE_OUTLINE = 'M-320 0A320 320 0 1 0 320 0A320 320 0 1 0-320 0Z';

function drawSea(top: number): string {
  const waves = repeatShape(8, row => {
    const crest = `M${-360 - (row % 2) * 30} ${top + row * 21}${'q36 20 60-6q-2 6 0 6'.repeat(13)}`;
    return drawSolid(`${crest}v40H-390Z`, 26) + drawLine(crest, 46, 8);
  });
  return clipShape(waves, SCENE_OUTLINE);
}

function drawMast(): string {
  const sail =
    drawDome('M-70 0H70C52 40 52 84 72 118Q-10 88-84 122C-106 84-98 36-70 0Z') +
    repeatShape(5, index =>
      drawLine(`M${index * 24 - 48} 4q-30 50-12 100`, 50, 2),
    ) +
    drawLine('M-80 0H80', 62, 8);
  return (
    drawLine('M0 0V-410', 42, 9) +
    repeatShape(4, index => drawLine(`M0-200 ${24 + index * 13} 0`, 28, 3.5)) +
    drawSolid('M0-412C-30-424-50-396-92-406C-56-380-30-398 0-386Z', 42) +
    moveShape(sail, 0, -366, 0.56, -4) +
    moveShape(sail, 0, -292, 0.8, -4) +
    moveShape(sail, 0, -188, 1.08, -4)
  );
}

export function drawShip(): string {
  const hull =
    'M-250 66-160 78-150 108Q0 130 110 100L118 62 236 36C236 110 212 170 180 210H-150C-200 170-216 110-250 66Z';
  const planks = repeatShape(9, row =>
    drawLine(
      `M-250 ${30 + row * 18}Q0 ${110 + row * 18} 250 ${10 + row * 18}`,
      40,
      3,
    ),
  );
  return (
    drawLine('M-220 84-318 10', 44, 9) +
    drawLine('M-314 12-130-200M160-170 232 40', 28, 4) +
    drawDome('M-304 8-180-130Q-226-40-206 40Q-250 10-304 8Z') +
    moveShape(drawMast(), 160, 80, 0.66) +
    moveShape(drawMast(), -124, 116, 0.82) +
    moveShape(drawMast(), 28, 122, 1.04) +
    drawDome(hull) +
    clipShape(planks, hull) +
    repeatShape(8, index =>
      moveShape(
        drawSolid('M-7-7H7V7H-7Z', 20),
        index * 40 - 130,
        152 - (index - 3) ** 2,
      ),
    ) +
    drawSea(188)
  );
}

export function drawMountains(): string {
  const outline = 'M-170 220Q-70 110-18 0H18Q70 110 170 220Z';
  const ridges = repeatShape(9, index =>
    drawLine(
      `M${(index - 4) * 4} 4l${(index - 4) * 7} 70 ${(index % 3) * 8 - 8} 24L${(index - 4) * 36} 220`,
      index % 2 ? 34 : 78 - Math.abs(index - 4) * 7,
      12,
    ),
  );
  const peak =
    drawSolid(outline, 46) + clipShape(blurShape(ridges, 4), outline);
  return (
    moveShape(drawSun(), 0, -128, 0.62) +
    clipShape(
      mirrorShape(moveShape(peak, 170, -14, 0.86)) + moveShape(peak, 0, -40),
      SCENE_OUTLINE,
    ) +
    drawSea(168)
  );
}

export function drawPalace(): string {
  const column =
    drawSolid('M-13 0H13L15 170H-15Z', 62) +
    drawLine('M-5 4V166M5 4V166', 48, 2.5) +
    drawLine('M-16 0H16M-17 170H17', 70, 10);
  const windows = repeatShape(6, index =>
    moveShape(
      drawSolid('M-11 50V10A11 11 0 0 1 11 10V50Z', 10),
      186 + (index % 3) * 38,
      24 + Math.floor(index / 3) * 72,
    ),
  );
  const wing =
    drawSolid('M150 0H290V170H150Z', 36) +
    windows +
    drawLine('M150 0H294M150-26H294M150 86H290', 50, 7) +
    repeatShape(10, index => drawLine(`M${162 + index * 14}-24V0`, 40, 6));
  const dome =
    drawDome('M-92-150C-92-280 92-280 92-150Z') +
    mirrorShape(
      drawLine('M0-246V-150M4-246Q36-220 36-150M8-246Q70-220 68-150', 40, 3),
    ) +
    drawSolid('M-14-246V-280L0-304 14-280V-246ZM-98-150H98V-60H-98Z', 44) +
    repeatShape(8, index => drawLine(`M${index * 23 - 80}-130V-96`, 16, 9));
  return (
    dome +
    mirrorShape(wing) +
    drawSolid('M-156 0H156V170H-156Z', 14) +
    repeatShape(6, index => moveShape(column, index * 56 - 140, 0)) +
    drawSolid('M-170-6V-28L0-104 170-28V-6Z', 46) +
    drawLine('M-172-28 0-104 172-28ZM-166-8H166', 70, 9) +
    drawBead(0, -60, 19) +
    mirrorShape(moveShape(drawLeaf(62), 22, -52, 0.66, 96)) +
    repeatShape(4, step =>
      drawLine(
        `M${-170 - step * 16} ${182 + step * 15}H${170 + step * 16}`,
        52,
        10,
      ),
    )
  );
}

export function drawWheat(): string {
  const grains = repeatShape(8, index =>
    mirrorShape(
      drawLine(`M18 ${index * 27 - 450}l20-84`, 28, 3.5) +
        moveShape(drawLeaf(56, 36), 0, index * 27 - 410, 0.56, 30),
    ),
  );
  const stalk =
    drawLine('M0 90V-400', 42, 9) +
    moveShape(drawLeaf(54, 34), 0, -420, 0.6) +
    grains;
  const sheaf =
    mirrorShape(
      moveShape(drawLeaf(38, 11), 0, 0, 2.9, 52) +
        moveShape(stalk, 0, 0, 0.92, 25),
    ) +
    stalk +
    drawLine('M-20-8H20M-20 8H20', 68, 13);
  return moveShape(sheaf, 0, 200, 0.96);
}
