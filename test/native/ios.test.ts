import { existsSync, readFileSync } from 'node:fs';

import { XcodeProject } from '@bacons/xcode';
import plist from 'plist';
import { PNG } from 'pngjs';

import { name as appName } from '../../app.json';
import { listFontFiles, readText, readXml, resolvePath } from './projectFiles';

const ASSET_DIRECTORY = 'ios/Exergo/Images.xcassets';
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const info = plist.parse(readText('ios/Exergo/Info.plist'));
const appDelegate = readText('ios/Exergo/AppDelegate.swift');
const project = XcodeProject.open(
  resolvePath('ios/Exergo.xcodeproj/project.pbxproj'),
).rootObject;
const target = project.getMainAppTarget('ios')!;
const resources = target
  .getResourcesBuildPhase()
  .props.files.map(file => file.props.fileRef);

it('uses the bundle id com.exergo.app in both configurations', () => {
  const { buildConfigurations } = target.props.buildConfigurationList.props;

  const bundleIds = buildConfigurations.map(
    ({ props }) => props.buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
  );

  expect(bundleIds).toEqual(['com.exergo.app', 'com.exergo.app']);
});

it('declares a scene delegate that the app defines', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  expect(scene.UISceneDelegateClassName).toBe(
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  expect(appDelegate).toMatch(/class SceneDelegate: .*UIWindowSceneDelegate/);
});

it('starts the component that app.json names', () => {
  expect(appDelegate).toContain(`withModuleName: "${appName}"`);
});

it('allows both landscape orientations for the photo viewer', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

it('allows cleartext on the local network only', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

it('describes only the permissions that the app uses', () => {
  const keys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  expect(keys).toEqual(USAGE_KEYS);
});

describe.each(['en', 'es'])('language %s', language => {
  it('is a declared localization', () => {
    expect(info.CFBundleLocalizations).toContain(language);
    expect(project.props.knownRegions).toContain(language);
  });

  it('bundles every permission description', () => {
    const variantGroup = resources.find(
      ({ props }) => props.name === 'InfoPlist.strings',
    );
    const variant = variantGroup.props.children.find(
      ({ props }) => props.name === language,
    );

    const entries = readText(`ios/${variant.props.path}`).matchAll(
      /^"(\w+)" = "[^"]+";$/gm,
    );

    expect([...entries].map(([, key]) => key)).toEqual(USAGE_KEYS);
  });
});

it('compiles the camera permission handler', () => {
  expect(readText('ios/Podfile')).toMatch(
    /react-native-permissions\/scripts\/setup\.rb.*^setup_permissions\(\['Camera'\]\)$/ms,
  );
});

it('registers every font', () => {
  expect(info.UIAppFonts).toEqual(listFontFiles());
});

it.each(listFontFiles())('bundles %s', fileName => {
  const resourcePaths = resources
    .filter(({ props }) => props.path)
    .map(resource => resolvePath(`ios/${resource.getFullPath()}`));

  expect(resourcePaths).toContain(resolvePath(`assets/fonts/${fileName}`));
});

it('has a 1024 px icon without the alpha channel that the App Store rejects', () => {
  const { width, height, alpha } = PNG.sync.read(
    readFileSync(
      resolvePath(`${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`),
    ),
  );

  expect({ width, height, alpha }).toEqual({
    width: 1024,
    height: 1024,
    alpha: false,
  });
});

it.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])(
  'has every image that %s lists',
  assetName => {
    const directory = `${ASSET_DIRECTORY}/${assetName}`;
    const { images } = JSON.parse(readText(`${directory}/Contents.json`));

    const missingImages = images.filter(
      ({ filename }) => !existsSync(resolvePath(`${directory}/${filename}`)),
    );

    expect(missingImages).toEqual([]);
  },
);

it('has a dark variant of the launch background', () => {
  const { namedColor } = readXml('ios/Exergo/LaunchScreen.storyboard').document
    .resources;

  const { colors } = JSON.parse(
    readText(`${ASSET_DIRECTORY}/${namedColor.name}.colorset/Contents.json`),
  );

  expect(colors).toContainEqual(
    expect.objectContaining({
      appearances: [{ appearance: 'luminosity', value: 'dark' }],
    }),
  );
});

it('checks API_URL in a build phase', () => {
  const scripts = target.props.buildPhases.map(
    ({ props }) => props.shellScript,
  );

  expect(scripts).toContainEqual(
    expect.stringContaining('ios/check-api-url.sh'),
  );
});
