import type { Page } from '@playwright/test';

import { type CoinDesign, renderCoinFace } from '../coin';
import { AMERICAN_COINS } from './americanCoins';
import { EUROPEAN_COINS } from './europeanCoins';
import { MEDALS } from './medals';
import { SPANISH_COINS } from './spanishCoins';

export const COINS_AND_MEDALS: CoinDesign[] = [
  ...SPANISH_COINS,
  ...AMERICAN_COINS,
  ...EUROPEAN_COINS,
  ...MEDALS,
];

const obverseUrls = new Map<string, string>();

/** Returns the obverse of the design called `name` as a PNG data URL. */
export async function renderObverse(page: Page, name: string): Promise<string> {
  const design = COINS_AND_MEDALS.find(candidate => candidate.name === name);
  if (!design) {
    throw new Error(`No coin design has name ${name}.`);
  }
  const url =
    obverseUrls.get(name) ??
    (await renderCoinFace(page, design, design.obverse));
  obverseUrls.set(name, url);
  return url;
}
