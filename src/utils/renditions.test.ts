import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getMediumSize } from './renditions';

const SERVER_SOURCE_PATH = join(
  __dirname,
  '../../server/crates/photos/src/lib.rs',
);

it("limits the long edge to the server's MEDIUM_EDGE", () => {
  const source = readFileSync(SERVER_SOURCE_PATH, 'utf8');
  const [, serverEdge] = source.match(/const MEDIUM_EDGE: u32 = (\d+);/);

  const size = getMediumSize({ width: 4000, height: 3000 });

  expect(size.width).toBe(Number(serverEdge));
});
