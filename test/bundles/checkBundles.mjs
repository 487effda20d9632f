// The steps of a release build that need neither phone's SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { basename, relative, sep } from 'node:path';

const OUTPUT = 'build/bundles';
const { codegenConfig } = JSON.parse(readFileSync('package.json', 'utf8'));

const hermescBuilds = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

const run = (program, ...options) =>
  execFileSync(program, options, {
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });

const reactNative = command =>
  run(
    process.execPath,
    'node_modules/react-native/cli.js',
    ...command.split(/\s+/),
  );

function checkSources(sourceMap) {
  const sources = JSON.parse(readFileSync(sourceMap, 'utf8')).sources.map(
    source => relative('.', source).replaceAll(sep, '/'),
  );

  assert(sources.includes('src/services/device/deviceServices.ts'));
  assert.deepEqual(
    sources.filter(source => /^(bench|dev|test)\//.test(source)),
    [],
    'A release holds files that are only for development.',
  );
}

function compile(bundle) {
  const machine = `${process.platform} ${process.arch}`;
  const build = hermescBuilds[machine];
  if (!build) {
    return `NOT compiled, as hermesc is not published for ${machine}`;
  }
  const hermesc = `node_modules/hermes-compiler/hermesc/${build}`;
  run(hermesc, '-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
  const megabytes = statSync(`${bundle}.hbc`).size / 1e6;
  return `compiled to ${megabytes.toFixed(1)} MB of bytecode`;
}

function checkBundle(platform) {
  const bundle = `${OUTPUT}/${platform}.js`;
  reactNative(
    `bundle --platform ${platform} --entry-file index.js --dev false --minify false
     --bundle-output ${bundle} --sourcemap-output ${bundle}.map
     --assets-dest ${OUTPUT}/${platform}-assets`,
  );
  checkSources(`${bundle}.map`);
  console.log(`${platform}: bundled, and ${compile(bundle)}`);
}

/** Nothing here compiles native code, so at least hold its methods to the spec's. */
function checkMethods(spec, declaration, module, definition) {
  const signatures = (path, pattern) =>
    [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, signature]) =>
      signature.replace(/\s+/g, ' ').trim(),
    );
  const wanted = signatures(spec, declaration);
  const written = signatures(module, definition);

  assert(wanted.length > 0, `${spec} declares no method.`);
  for (const method of wanted) {
    assert(written.includes(method), `${module} lacks ${method}`);
  }
}

function checkCodegen() {
  reactNative(`codegen --platform all --outputPath ${OUTPUT}`);
  const generated = readdirSync(OUTPUT, { recursive: true });
  const find = name =>
    `${OUTPUT}/${generated.find(path => basename(path) === name) ?? name}`;

  for (const spec of readdirSync(codegenConfig.jsSrcsDir)) {
    const name = basename(spec, '.ts').replace('Native', '');
    checkMethods(
      find(`Native${name}Spec.java`),
      /abstract \w+ (\w+)\(/g,
      `android/app/src/main/java/app/lastdrop/modules/${name}Module.kt`,
      /override fun (\w+)\(/g,
    );
  }
  checkMethods(
    find(`${codegenConfig.name}.h`),
    /^- (\(void\)(?!emit|setEventEmitter)[^;]+)/gm,
    'ios/Lastdrop/LDVideoEncoder.mm',
    /^- ([^{]+)/gm,
  );
  console.log('codegen: the native modules have the methods of their specs');
}

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });
checkCodegen();
checkBundle('android');
checkBundle('ios');
