import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

/** Resolves `relativePath` against the repository root. */
export function resolvePath(relativePath: string): string {
  return path.resolve(__dirname, '../..', relativePath);
}

export function readText(relativePath: string): string {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

/** Attributes become properties without their namespace prefix. */
export function readXml(relativePath: string) {
  return xmlParser.parse(readText(relativePath));
}

export function listFontFiles(): string[] {
  return readdirSync(resolvePath('assets/fonts'))
    .filter(name => name.endsWith('.ttf'))
    .sort();
}
