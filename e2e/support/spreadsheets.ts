import type { FileChooser, Page } from '@playwright/test';
import path from 'node:path';
import { pressButton } from './actions';

const FIXTURE_DIRECTORY = path.join(
  __dirname,
  '../../server/crates/spreadsheets/tests/fixtures',
);

export type InputFile = Parameters<FileChooser['setFiles']>[0];

export const SPREADSHEETS = {
  homemade: path.join(FIXTURE_DIRECTORY, 'homemade-es.csv'),
  numista: path.join(FIXTURE_DIRECTORY, 'numista.csv'),
};

export function buildCsvFile(name: string, lines: string[]) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** Presses the button that opens the document picker, and answers it. */
export async function chooseSpreadsheet(
  page: Page,
  buttonName: string,
  file: InputFile,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
