import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { version } from '../../../package.json';
import { fonts } from '../../../src/styles/typography';

const xcodeProject = readFileSync(
  'ios/Calendula.xcodeproj/project.pbxproj',
  'utf8',
);
const infoPlist = readFileSync('ios/Calendula/Info.plist', 'utf8');

function runReleaseCheck(configuration, envText) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'calendula-'));
  const iosDirectory = path.join(rootDirectory, 'ios');
  mkdirSync(iosDirectory);
  if (envText) {
    writeFileSync(path.join(rootDirectory, '.env'), envText);
  }

  const { status } = spawnSync('sh', ['ios/check-release-config.sh'], {
    env: {
      PATH: process.env.PATH,
      CONFIGURATION: configuration,
      SRCROOT: iosDirectory,
    },
  });
  rmSync(rootDirectory, { recursive: true });

  return status;
}

test.each([
  ['Debug', null, 0],
  ['Release', null, 1],
  ['Release', 'API_URL=http://api.example.com', 1],
  ['Release', '# API_URL=https://api.example.com', 1],
  [
    'Release',
    'API_URL=https://api.example.com\nAPI_URL=http://localhost:3000',
    1,
  ],
  ['Release', 'API_URL=https://api.example.com', 0],
  ['Release', 'API_URL="https://api.example.com/"\r\n', 0],
])(
  'the iOS %s check with .env %j exits with status %d',
  (configuration, envText, expectedStatus) => {
    expect(runReleaseCheck(configuration, envText)).toBe(expectedStatus);
  },
);

test('both Xcode configurations have the version of package.json', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

test.each(Object.values(fonts))(
  'iOS bundles and registers the font %s',
  fontFamily => {
    expect(xcodeProject).toContain(`${fontFamily}.ttf in Resources */,`);
    expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
  },
);

test.each(['ru', 'en'])(
  'every iOS purpose string has a translation in %s',
  language => {
    const keyPattern = /NS\w+UsageDescription/g;
    const strings = readFileSync(
      `ios/Calendula/${language}.lproj/InfoPlist.strings`,
      'utf8',
    );

    expect(strings.match(keyPattern)).toEqual(infoPlist.match(keyPattern));
  },
);
