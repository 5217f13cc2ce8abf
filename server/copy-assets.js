const { cpSync, rmSync } = require('node:fs');

for (const directory of [
  'src/mail/templates',
  'src/variations/specs',
  '../assets/fonts',
]) {
  const outputDirectory = `dist/server/${directory}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(directory, outputDirectory, { recursive: true });
}
