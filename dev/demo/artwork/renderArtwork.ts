/**
 * Renders the JPEGs in dev/demo/photos/. Lettering uses the URW base 35 fonts.
 *
 * Usage: npm run demo:artwork -- [file name pattern]
 */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from '../../chromium';
import { DEMO_PHOTO_DIRECTORY } from '../../stack/paths';
import { runScript } from '../../stack/runScript';
import { createBanknoteScene } from './banknote';
import { createBookScene } from './book';
import { createCoinScene } from './coin';
import { BANKNOTES } from './designs/banknotes';
import { BOOKS } from './designs/books';
import { COINS_AND_MEDALS } from './designs/coinsAndMedals';
import {
  createAlbumScene,
  createCapsulesScene,
  createLoupeScene,
  createTrayScene,
} from './materials';
import { renderJpeg, type Scene } from './raster';

type Photo = { name: string; createScene: (page: Page) => Promise<Scene> };

const SIDES = ['obverse', 'reverse'] as const;

function listPhotos(): Photo[] {
  const photos: Photo[] = [
    { name: 'material-album', createScene: createAlbumScene },
    { name: 'material-capsules', createScene: createCapsulesScene },
    { name: 'material-loupe', createScene: createLoupeScene },
    { name: 'material-tray', createScene: createTrayScene },
  ];
  for (const design of BOOKS) {
    photos.push({
      name: design.name,
      createScene: page => createBookScene(page, design),
    });
  }
  for (const side of SIDES) {
    for (const design of COINS_AND_MEDALS) {
      const face = design[side];
      if (face) {
        photos.push({
          name: `${design.name}-${side}`,
          createScene: page => createCoinScene(page, design, face),
        });
      }
    }
    for (const design of BANKNOTES) {
      const face = design[side];
      if (face) {
        photos.push({
          name: `${design.name}-${side}`,
          createScene: page => createBanknoteScene(page, design, face),
        });
      }
    }
  }
  return photos;
}

async function renderArtwork(namePattern: RegExp): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const photo of listPhotos().filter(({ name }) =>
      namePattern.test(name),
    )) {
      const jpeg = await renderJpeg(page, await photo.createScene(page));
      await writeFile(
        path.join(DEMO_PHOTO_DIRECTORY, `${photo.name}.jpg`),
        jpeg,
      );
      console.log(`${photo.name}.jpg: ${Math.round(jpeg.length / 1000)} kB`);
    }
  } finally {
    await browser.close();
  }
}

runScript(() => renderArtwork(new RegExp(process.argv[2] ?? '')));
