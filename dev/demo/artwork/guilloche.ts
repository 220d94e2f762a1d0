import { repeatShape } from './shapes';

function drawThreads(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

function createPolarPath(getRadius: (angle: number) => number): string {
  return repeatShape(721, (step, ratio) => {
    const angle = ratio * 2 * Math.PI;
    const radius = getRadius(angle);
    return `${step === 0 ? 'M' : 'L'}${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  });
}

function getLobeScale(angle: number, lobeCount: number): number {
  return 0.92 + 0.08 * Math.abs(Math.cos((angle * lobeCount) / 2));
}

export function drawLobedDisc(
  radius: number,
  lobeCount: number,
  color: string,
): string {
  return `<path d="${createPolarPath(angle => radius * getLobeScale(angle, lobeCount))}" fill="${color}"/>`;
}

/** Interlaced sine curves between two lobed circles. */
export function drawLaceRing(
  innerRadius: number,
  outerRadius: number,
  lobeCount: number,
  color: string,
): string {
  const threadCount = 9;
  const path = repeatShape(threadCount, thread =>
    createPolarPath(angle => {
      const swing = Math.sin(
        angle * lobeCount + (2 * Math.PI * thread) / threadCount,
      );
      return (
        (innerRadius + ((outerRadius - innerRadius) * (1 + swing)) / 2) *
        getLobeScale(angle, lobeCount)
      );
    }),
  );
  return drawThreads(path, color, 0.7);
}

/** Interlaced sine curves in a horizontal band centred on the origin. */
export function drawLaceBand(
  width: number,
  height: number,
  color: string,
): string {
  const threadCount = 7;
  const path = repeatShape(threadCount, thread =>
    repeatShape(width / 2, (step, ratio) => {
      const x = (ratio - 0.5) * width;
      const envelope = 0.62 + 0.38 * Math.abs(Math.cos(x / 19));
      const y =
        (height / 2) *
        envelope *
        Math.sin(x / 8 + (2 * Math.PI * thread) / threadCount);
      return `${step === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    }),
  );
  return drawThreads(path, color, 0.9);
}
