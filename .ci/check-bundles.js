// Builds each phone's release bundle, compiles it for Hermes and checks what went into it.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const NOT_FOR_RELEASE = ['dev', 'test', 'bench'];
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const root = path.dirname(__dirname);
const output = path.join(root, 'build', 'bundles');

function run(command, args) {
  execFileSync(command, args, { cwd: root, stdio: 'inherit' });
}

function build(platform) {
  const bundle = path.join(output, `${platform}.jsbundle`);
  run(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    ...process.argv.slice(2),
  ]);
  return bundle;
}

function checkSources(bundle) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundle}.map`, 'utf8'));
  const files = sources.map(source => path.relative(root, source));
  // Were the map's paths to change form, the check below would pass on anything.
  if (!files.includes('App.tsx')) {
    throw new Error(`${bundle}.map does not list App.tsx`);
  }
  const strays = files.filter(file =>
    NOT_FOR_RELEASE.includes(file.split(path.sep)[0]),
  );
  if (strays.length > 0) {
    throw new Error(`${bundle} must not hold:\n${strays.join('\n')}`);
  }
}

function compile(bundle) {
  const compiler = path.dirname(
    require.resolve('hermes-compiler/package.json'),
  );
  const bytecode = `${bundle}.hbc`;
  run(path.join(compiler, 'hermesc', HERMESC[process.platform]), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecode}`,
    bundle,
  ]);
  return bytecode;
}

fs.mkdirSync(output, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundle = build(platform);
  checkSources(bundle);
  const megabytes = fs.statSync(compile(bundle)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}
