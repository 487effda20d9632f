import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { name as componentName } from '../../../app.json';
import { codegenConfig, dependencies, version } from '../../../package.json';
import { palettes } from '../../../src/theme/colors';
import { QUOTE_FONT, TITLE_FONT } from '../../../src/theme/typography';

const at = path => join(__dirname, '../../..', path);
const read = (path, encoding = 'utf8') => readFileSync(at(path), encoding);
const captured = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, first]) => first);

/** A TrueType file holds its PostScript name in big-endian UTF-16. */
const isFont = (path, name) =>
  read(path, null).includes(Buffer.from(name, 'utf16le').swap16());

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  const manifest = read(`${MAIN}/AndroidManifest.xml`);
  const gradle = read('android/app/build.gradle');

  const permissionsIn = xml =>
    [...xml.matchAll(/<uses-permission[^>]+permission\.(\w+)"([^>]*)>/g)].map(
      ([, name, rest]) => [name, rest],
    );

  test('has the app’s version and component', () => {
    expect(gradle).toContain(`versionName "${version}"`);
    expect(read(`${MAIN}/java/app/lastdrop/MainActivity.kt`)).toContain(
      `"${componentName}"`,
    );
  });

  test('asks only for the permissions in use, whatever the libraries merge in', () => {
    const libraries = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(path => existsSync(at(path)))
      .map(path => read(path));
    const merged = new Map([...libraries, manifest].flatMap(permissionsIn));
    const asked = [...merged]
      .filter(([, rest]) => !rest.includes('tools:node="remove"'))
      .map(([name, rest]) =>
        [name, ...captured(rest, /maxSdkVersion="(\d+)"/g)].join(' up to '),
      );

    expect(asked.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE up to 28',
      'WRITE_EXTERNAL_STORAGE up to 28',
    ]);
  });

  test('folds, rotates and splits without restarting', () => {
    const [handled] = captured(manifest, /configChanges="(.+?)"/g);

    expect(handled.split('|')).toEqual(
      expect.arrayContaining([
        'density',
        'fontScale',
        'keyboard',
        'navigation',
        'orientation',
        'screenLayout',
        'screenSize',
        'smallestScreenSize',
        'touchscreen',
        'uiMode',
      ]),
    );
    expect(manifest).toContain('android:resizeableActivity="true"');
    expect(manifest).not.toContain('screenOrientation');
  });

  test('draws edge to edge, from where the hinge and the keyboard are measured', () => {
    expect(read('android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
  });

  test('keeps the journal out of the cloud', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('never signs a release with the debug key, and holds no keystore', () => {
    expect(captured(gradle, /signingConfigs\.(\w+)/g)).toEqual(['release']);
    expect(readdirSync(at('android/app')).join()).not.toMatch(
      /\.(keystore|jks)/,
    );
  });

  test('encodes with the Media3 that the video player was written for', () => {
    const [wanted] = captured(
      read('node_modules/react-native-video/android/gradle.properties'),
      /media3Version=(.+)/g,
    );

    expect(read('android/build.gradle')).toContain(
      `media3Version = "${wanted}"`,
    );
  });

  test.each([TITLE_FONT, QUOTE_FONT])('bundles %s under that name', font => {
    const script = read('android/app/fonts.gradle');
    const [folder] = captured(script, /(node_modules.+)"/g);
    const [file] = captured(script, new RegExp(`"${font}.ttf": "(.+)"`, 'g'));

    expect(isFont(`${folder}/${file}`, font)).toBe(true);
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('has the colours of the %s theme', (scheme, folder) => {
    const { background, primary } = palettes[scheme];
    const colors = read(`${MAIN}/res/${folder}/colors.xml`);

    expect(captured(colors, /(#\w{6})/g)).toEqual([background, primary]);
  });
});

describe('the iOS project', () => {
  const IMAGES = 'ios/Lastdrop/Images.xcassets';
  const info = read('ios/Lastdrop/Info.plist');
  const project = read('ios/Lastdrop.xcodeproj/project.pbxproj');
  const delegates = read('ios/Lastdrop/AppDelegate.swift');

  function stringsOf(key) {
    const [value = ''] = captured(
      info,
      new RegExp(`>${key}</key>(.*?)<key>`, 'gs'),
    );
    return captured(value, /<string>(.+)<\/string>/g);
  }

  test('has the app’s version and component', () => {
    expect(captured(project, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
    expect(delegates).toContain(`withModuleName: "${componentName}"`);
  });

  test('rotates on an iPhone, and shares an iPad’s screen', () => {
    expect(stringsOf('UISupportedInterfaceOrientations')).toEqual([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
      'UIInterfaceOrientationPortrait',
    ]);
    expect(info).not.toContain('UIRequiresFullScreen');
  });

  test('starts in a scene', () => {
    const [, className] = stringsOf('UISceneDelegateClassName')[0].split('.');

    expect(delegates).toMatch(
      new RegExp(`class ${className}:.*UIWindowSceneDelegate`),
    );
  });

  test('asks only for photos, and says why', () => {
    const asked = captured(info, /<key>(\w+UsageDescription)/g);

    expect(asked).toEqual([
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(asked.flatMap(stringsOf)).toHaveLength(2);
  });

  test('compiles our modules, and ships the privacy manifest', () => {
    const classes = Object.values(codegenConfig.ios.modulesProvider);

    expect(captured(project, /(\w+)\.mm in Sources \*\/,/g)).toEqual(classes);
    expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
  });

  test.each([TITLE_FONT, QUOTE_FONT])('bundles and registers %s', font => {
    const path = captured(project, /path = "\.\.\/(.+\.ttf)"/g).find(file =>
      isFont(file, font),
    );

    expect(project).toContain(`${basename(path)} in Resources */,`);
    expect(stringsOf('UIAppFonts')).toContain(basename(path));
  });

  test('registers the icon font, which its pod bundles', () => {
    const [font] = readdirSync(
      at('node_modules/@react-native-vector-icons/material-design-icons/fonts'),
    );

    expect(stringsOf('UIAppFonts')).toContain(font);
  });

  test('has an icon with no alpha channel, as the App Store requires', () => {
    const png = read(`${IMAGES}/AppIcon.appiconset/AppIcon.png`, null);
    const RGB = 2;

    expect({ width: png.readUInt32BE(16), colorType: png[25] }).toEqual({
      width: 1024,
      colorType: RGB,
    });
  });

  test.each([
    ['Background', 'background'],
    ['AccentColor', 'primary'],
  ])('has the themes’ colours as its %s', (set, token) => {
    const { colors } = JSON.parse(
      read(`${IMAGES}/${set}.colorset/Contents.json`),
    );
    const hex = ({ red, green, blue }) =>
      `#${red}${green}${blue}`.replaceAll('0x', '');

    expect(colors.map(({ color }) => hex(color.components))).toEqual([
      palettes.light[token],
      palettes.dark[token],
    ]);
  });
});
