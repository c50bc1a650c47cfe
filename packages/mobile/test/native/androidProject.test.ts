import { existsSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  findCaptures,
  listFiles,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const xmlFiles = listFiles(SOURCE_DIRECTORY, '.xml');

interface Manifest {
  'uses-permission': { name: string; node?: string }[];
  application: { name: string; activity: { name: string } };
}

function readManifest(sourceSet: string): Manifest {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(
    readProjectFile(SOURCE_DIRECTORY, sourceSet, 'AndroidManifest.xml')
  ).manifest;
}

/** Lists a file's resources as `type/name`. */
function listDefinedResources(file: string): string[] {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') return [`${type}/${path.basename(file, '.xml')}`];
  const definitions = readProjectFile(file).matchAll(/<(\w+) name="(\w+)"/g);
  return Array.from(definitions, ([, tag, name]) => `${tag}/${name}`);
}

function readClass(manifestName: string): string {
  return readProjectFile(
    SOURCE_DIRECTORY,
    'main/java/app/gapwise',
    `${manifestName.slice(1)}.kt`
  );
}

it.each(['android/settings.gradle', 'android/app/build.gradle'])(
  'names only existing paths in %s',
  gradleFile => {
    const paths = findCaptures(
      readProjectFile(gradleFile),
      /(?:file|includeBuild)\(["'](.+?)["']\)/g
    );
    const missingPaths = paths.filter(
      name => !existsSync(resolveProjectPath(gradleFile, '..', name))
    );
    expect(paths).not.toEqual([]);
    expect(missingPaths).toEqual([]);
  }
);

it('has well-formed XML', () => {
  const invalidFiles = xmlFiles.filter(
    file => XMLValidator.validate(readProjectFile(file)) !== true
  );
  expect(invalidFiles).toEqual([]);
});

it('defines every resource that it refers to', () => {
  // AppCompat defines the abc_ resources.
  const references = xmlFiles.flatMap(file =>
    findCaptures(readProjectFile(file), /@(\w+\/(?!abc_)\w+)/g)
  );
  expect(references).toContain('mipmap/ic_launcher');
  expect(xmlFiles.flatMap(listDefinedResources)).toEqual(
    expect.arrayContaining(references)
  );
});

it('starts the component that index.js registers', () => {
  const { application } = readManifest('main');
  expect(readClass(application.name)).toContain('loadReactNative(this)');
  expect(readClass(application.activity.name)).toContain(`"${appName}"`);
});

it('asks only for the camera, location and vibration', () => {
  const names = readManifest('main')['uses-permission'].map(({ name }) => name);
  expect(names).toEqual([
    'android.permission.CAMERA',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.VIBRATE',
  ]);
});

it('removes network access from a release', () => {
  expect(readManifest('release')['uses-permission']).toContainEqual({
    name: 'android.permission.INTERNET',
    node: 'remove',
  });
});

it('keeps app data out of backups and transfers', () => {
  expect(readManifest('main').application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

it('signs only the debug build with the debug key', () => {
  const signingConfigs = findCaptures(
    readProjectFile('android/app/build.gradle'),
    /signingConfigs\.(\w+)/g
  );
  expect(signingConfigs).toEqual(['debug', 'release']);
});

it('has the patch that lets a release load its model', () => {
  const [loaderFile] = listFiles(
    '../../node_modules/react-native-fast-tflite/android/src',
    'HybridAssetLoader.kt'
  );
  expect(readProjectFile(loaderFile)).toContain('openRawResource');
});

it('has the version that the app shows', () => {
  expect(
    findCaptures(
      readProjectFile('android/app/build.gradle'),
      /versionName "(.+)"/g
    )
  ).toEqual([version]);
});
