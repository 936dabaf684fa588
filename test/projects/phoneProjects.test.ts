import {readdirSync, readFileSync} from 'node:fs';

import {XMLParser} from 'fast-xml-parser';

import {FONT_FAMILIES} from '@/theme/fonts';

const readText = path => readFileSync(path, 'utf8');
const {manifest} = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
}).parse(readText('android/app/src/main/AndroidManifest.xml'));
const infoPlist = readText('ios/Trawers/Info.plist');
const xcodeProject = readText('ios/Trawers.xcodeproj/project.pbxproj');

describe('Android', () => {
  it('requests location as its only runtime permission', () => {
    const requested = manifest['uses-permission']
      .filter(entry => entry['tools:node'] !== 'remove')
      .map(entry => entry['android:name'].replace('android.permission.', ''));

    expect(requested).toEqual([
      'INTERNET',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'VIBRATE',
    ]);
  });

  it('takes the map key from the build configuration', () => {
    expect(manifest.application['meta-data']['android:value']).toBe(
      '${googleMapsApiKey}',
    );
  });
});

describe('iOS', () => {
  it('asks only for location while in use', () => {
    expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it.each(['en', 'pl'])('explains the location request in %s', language => {
    expect(readText(`ios/Trawers/${language}.lproj/InfoPlist.strings`)).toMatch(
      /"NSLocationWhenInUseUsageDescription" = ".{40,}";/,
    );
  });

  it('has no App Transport Security exception outside Debug builds', () => {
    expect(infoPlist).not.toMatch(/<key>NSAllows\w+<\/key>\s*<true\/>/);
    expect(xcodeProject).toMatch(/Debug \]; then.*NSAllowsLocalNetworking/);
  });

  it('declares a scene delegate that the app defines', () => {
    const [, className] = infoPlist.match(/\$\(PRODUCT_MODULE_NAME\)\.(\w+)/);

    expect(readText('ios/Trawers/AppDelegate.swift')).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  it('has the version of package.json', () => {
    const {version} = JSON.parse(readText('package.json'));

    expect(
      new Set(xcodeProject.match(/(?<=MARKETING_VERSION = )[\d.]+/g)),
    ).toEqual(new Set([version]));
  });
});

it.each(Object.values(FONT_FAMILIES))('ships and links the font %s', family => {
  expect(readdirSync('src/assets/fonts')).toContain(`${family}.ttf`);
  expect(infoPlist).toContain(`<string>${family}.ttf</string>`);
  expect(xcodeProject).toContain(`${family}.ttf in Resources */,`);
});
