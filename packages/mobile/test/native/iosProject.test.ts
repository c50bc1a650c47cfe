import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  findCaptures,
  listFiles,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  mainGroup: string;
  files: string[];
  fileRef: string;
}

const info = plist.parse(readProjectFile('ios/Gapwise/Info.plist'));
const projectSource = readProjectFile('ios/Gapwise.xcodeproj/project.pbxproj');
const { objects, rootObject } = parseXcodeProject(projectSource) as {
  objects: Record<string, XcodeObject>;
  rootObject: string;
};

/** Omits the files that CocoaPods and the build create. */
function listGroupFiles(objectId: string, parentDirectory: string): string[] {
  const { path: name = '', sourceTree, children } = objects[objectId];
  if (sourceTree !== '<group>' || name === 'Pods') return [];
  const fullPath = path.join(parentDirectory, name);
  return children?.flatMap(id => listGroupFiles(id, fullPath)) ?? [fullPath];
}

const getBaseNames = (files: string[]) =>
  files.map(file => path.basename(file)).sort();

function listPhaseFiles(phaseType: string): string[] {
  const files = Object.values(objects)
    .filter(({ isa }) => isa === phaseType)
    .flatMap(phase => phase.files)
    .map(id => objects[objects[id].fileRef].path ?? '');
  return getBaseNames(files);
}

it('names only existing files in the Xcode project', () => {
  const files = listGroupFiles(
    objects[rootObject].mainGroup,
    resolveProjectPath('ios')
  );
  expect(getBaseNames(files)).toContain('Info.plist');
  expect(files.filter(file => !existsSync(file))).toEqual([]);
});

it('names only existing images in the asset catalog', () => {
  const images = listFiles('ios/Gapwise', 'Contents.json').flatMap(file =>
    findCaptures(readProjectFile(file), /"filename" : "(.+?)"/g).map(name =>
      path.join(file, '..', name)
    )
  );
  expect(getBaseNames(images)).toContain('AppIcon.png');
  expect(images.filter(file => !existsSync(file))).toEqual([]);
});

it("has the launch screen's assets", () => {
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  expect(getBaseNames(listFiles('ios/Gapwise', 'set'))).toEqual(
    expect.arrayContaining([
      `${UIColorName}.colorset`,
      `${UIImageName}.imageset`,
    ])
  );
});

it('compiles every Swift file', () => {
  expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(
    getBaseNames(listFiles('ios/Gapwise', '.swift'))
  );
});

it('bundles and registers every font', () => {
  const fonts = getBaseNames(listFiles('src/assets/fonts', '.ttf'));
  expect([...info.UIAppFonts].sort()).toEqual(fonts);
  expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining(fonts)
  );
});

it('bundles a privacy manifest that declares no data collection', () => {
  const manifest = plist.parse(
    readProjectFile('ios/Gapwise/PrivacyInfo.xcprivacy')
  );
  expect(listPhaseFiles('PBXResourcesBuildPhase')).toContain(
    'PrivacyInfo.xcprivacy'
  );
  expect(manifest).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

it('starts the component that index.js registers from the scene delegate', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.')[1];
  const source = readProjectFile(`ios/Gapwise/${className}.swift`);
  expect(source).toContain(`class ${className}:`);
  expect(source).toContain(`withModuleName: "${appName}"`);
});

it.each(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'])(
  'has a purpose text in %s',
  key => {
    expect(info[key]).toContain(appName);
  }
);

it('supports every orientation that a screen can lock to', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

it('has the version that the app shows', () => {
  expect(findCaptures(projectSource, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});
