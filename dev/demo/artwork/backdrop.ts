import type { Scene } from './raster';

const BACKDROP_COLORS = {
  charcoal: '#2b2b31',
  navy: '#1e2a45',
  green: '#1d3a31',
  burgundy: '#481c27',
  linen: '#e9e5dd',
};

export type Backdrop = keyof typeof BACKDROP_COLORS;

/** A plain cloth that fills the scene, lit from the top left. */
function drawBackdrop(backdrop: Backdrop): string {
  const bounds = 'x="-50%" y="-50%" width="100%" height="100%"';
  return `
    <filter id="grain" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency=".42" numOctaves="2"/>
      <feColorMatrix values="1 0 0 0 0 1 0 0 0 0 1 0 0 0 0 0 0 0 0 1"/>
      <feComposite in2="SourceGraphic" operator="arithmetic" k2=".1" k3="1" k4="-.05"/>
      <feComposite in2="SourceGraphic" operator="in"/>
    </filter>
    <radialGradient id="falloff" cx=".35" cy=".3" r=".95">
      <stop stop-color="#fff" stop-opacity=".08"/>
      <stop offset="1" stop-opacity=".12"/>
    </radialGradient>
    <rect ${bounds} fill="${BACKDROP_COLORS[backdrop]}" filter="url(#grain)"/>
    <rect ${bounds} fill="url(#falloff)"/>`;
}

/** Adds the contact shadow and soft shadow of an object `thickness` high. */
export function addShadow(shape: string, thickness: number): string {
  const contact = `drop-shadow(${thickness * 0.15}px ${thickness * 0.25}px ${thickness * 0.15}px #0009)`;
  const soft = `drop-shadow(${thickness * 0.5}px ${thickness * 0.8}px ${thickness}px #0005)`;
  return `<g style="filter:${contact} ${soft}">${shape}</g>`;
}

/** A square image centred on the origin. */
export function drawImage(dataUrl: string, size: number): string {
  return `<image href="${dataUrl}" x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"/>`;
}

/** A rounded rectangle centred on the origin, with the backdrop's lighting. */
export function drawPanel(
  width: number,
  height: number,
  cornerRadius: number,
  color: string,
): string {
  const bounds = `x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${cornerRadius}"`;
  return `<rect ${bounds} fill="${color}" filter="url(#grain)"/><rect ${bounds} fill="url(#falloff)"/>`;
}

/** A square photo of `subject` lying on `backdrop`. */
export function createSquareScene(backdrop: Backdrop, subject: string): Scene {
  return { width: 960, height: 960, content: drawBackdrop(backdrop) + subject };
}
