import { parseArgs } from 'node:util';

import { analysePhotos } from './analyse';
import { readManifest } from './manifest';
import { formatReport } from './report';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { split: { type: 'string' } },
});
const [manifestPath] = positionals;
if (manifestPath === undefined) {
  console.error('Usage: npm run evaluate -- MANIFEST [--split NAME]');
  process.exit(2);
}

// Without --split, every row that training did not see is scored.
const photos = readManifest(manifestPath).filter((photo) =>
  values.split === undefined ? photo.split !== 'train' : photo.split === values.split,
);
if (photos.length === 0) {
  console.error(`${manifestPath} has no rows to score; select a split with --split`);
  process.exit(1);
}
console.log(formatReport(analysePhotos(photos)));
