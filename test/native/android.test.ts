import { existsSync } from 'node:fs';

import { name as appName } from '../../app.json';
import { readText, readXml, resolvePath } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/com/exergo/app`;

const { manifest } = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const { application } = manifest;
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(`${SOURCE_DIRECTORY}/MainActivity.kt`);

function readResource(resourcePath: string) {
  return readXml(`${MAIN_DIRECTORY}/res/${resourcePath.replace('@', '')}.xml`);
}

it('uses the application id com.exergo.app', () => {
  expect(buildScript).toContain('applicationId "com.exergo.app"');
});

it.each([application.name, application.activity.name])(
  'defines class %s in the namespace',
  className => {
    const [, namespace] = buildScript.match(/namespace "(.+)"/)!;

    const source = readText(`${SOURCE_DIRECTORY}/${className.slice(1)}.kt`);

    expect(source).toContain(`package ${namespace}\n`);
  },
);

it('starts the component that app.json names', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

it('declares the camera and internet permissions and removes storage', () => {
  expect(manifest['uses-permission']).toEqual([
    { name: 'android.permission.CAMERA' },
    { name: 'android.permission.INTERNET' },
    { name: 'android.permission.WRITE_EXTERNAL_STORAGE', node: 'remove' },
  ]);
});

it('installs on a device without a camera', () => {
  expect(manifest['uses-feature']).toContainEqual({
    name: 'android.hardware.camera',
    required: 'false',
  });
});

it('can query mail and phone apps', () => {
  const schemes = manifest.queries.intent.map(({ data }) => data.scheme);

  expect(schemes).toEqual(['mailto', 'tel']);
});

it('disables backups', () => {
  expect(application.allowBackup).toBe('false');
});

it.each(['cloud-backup', 'device-transfer'])(
  'excludes all app data from %s',
  section => {
    const rules = readResource(application.dataExtractionRules)[
      'data-extraction-rules'
    ];

    const domains = rules[section].exclude.map(({ domain }) => domain);

    expect(domains).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

it('rotates without recreating the activity', () => {
  expect(application.activity.screenOrientation).toBeUndefined();
  expect(application.activity.configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize']),
  );
});

it('sets the fragment factory before the activity is restored', () => {
  expect(mainActivity).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

it('opts out of the predictive back gesture', () => {
  expect(application.enableOnBackInvokedCallback).toBe('false');
});

it('requests the backported photo picker', () => {
  expect(application.service['meta-data'].name).toBe(
    'photopicker_activity:0:required',
  );
});

it('draws edge to edge', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

it('packages the fonts under fonts/ among the assets', () => {
  const [, directory] = buildScript.match(/assets\.srcDirs \+= "(.+)"/)!;

  expect(resolvePath(`android/app/${directory}/fonts`)).toBe(
    resolvePath('assets/fonts'),
  );
});

it('signs a release with the release configuration', () => {
  expect(buildScript).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

it.each(['background', 'foreground', 'monochrome'])(
  'has the %s layer of the adaptive icon',
  layer => {
    const { drawable } = readResource('mipmap-anydpi-v26/ic_launcher')[
      'adaptive-icon'
    ][layer];

    const imagePath = `${drawable.replace('@mipmap', 'mipmap-xxxhdpi')}.png`;

    expect(existsSync(resolvePath(`${MAIN_DIRECTORY}/res/${imagePath}`))).toBe(
      true,
    );
  },
);

it('has a dark launch background', () => {
  expect(readResource('values-night/colors').resources.color).toContainEqual({
    name: 'background',
    '#text': '#15131D',
  });
});
