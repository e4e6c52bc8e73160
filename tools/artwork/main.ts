import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {buildAndroidArtwork} from './buildAndroidArtwork';
import {buildIosArtwork} from './buildIosArtwork';
import {buildMapMarkers} from './buildMapMarkers';
import {readLogo} from './readLogo';

const projectRoot = path.resolve(__dirname, '../..');
const logo = readLogo(path.join(projectRoot, 'src/assets/artwork/logo.svg'));
const files = [...buildMapMarkers(logo), ...buildIosArtwork(logo), ...buildAndroidArtwork(logo)];

for (const file of files) {
  const outputPath = path.join(projectRoot, file.path);
  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, file.content);
}

console.log(`Wrote ${files.length} files.`);
