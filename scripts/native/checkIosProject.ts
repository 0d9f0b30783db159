import plist from 'plist';
import svgPackage from 'react-native-svg/package.json';
import { codegenConfig } from '../../package.json';
import {
  CPP_DIRECTORY,
  findCaptures,
  IOS_APP_DIRECTORY,
  IOS_KEYBOARD_DIRECTORY,
  IOS_SHARED_DIRECTORY,
  listFiles,
  listViolations,
  readText,
} from './projectFiles';
import { readXcodeTargets, type XcodeTarget } from './readXcodeTargets';

const MEMBER_PATH_PATTERN = /^.*\.(swift|mm|cpp|strings|xcprivacy|xcassets)\b/;
const ENTITLEMENTS_PATH = 'Shared/Tuiqiao.entitlements';

interface InfoPlist {
  TuiqiaoAppGroup?: string;
  UIAppFonts?: string[];
  NSPhotoLibraryAddUsageDescription?: string;
  NSPhotoLibraryUsageDescription?: string;
  NSExtension?: { NSExtensionAttributes?: { RequestsOpenAccess?: boolean } };
}

function readPlist<Content>(path: string): Content {
  return plist.parse(readText(path)) as Content;
}

function hasSetting(target: XcodeTarget, name: string, value: string): boolean {
  return target.buildSettings.every(settings =>
    [settings[name]].flat().includes(value),
  );
}

function hasScript(target: XcodeTarget, text: string): boolean {
  return target.scripts.some(script => script.includes(text));
}

function checkMembers(target: XcodeTarget, directory: string): string[] {
  const expectedPaths = new Set(
    listFiles([directory, IOS_SHARED_DIRECTORY, CPP_DIRECTORY]).flatMap(
      path => MEMBER_PATH_PATTERN.exec(path)?.[0] ?? [],
    ),
  );
  return [
    ...[...expectedPaths]
      .filter(path => !target.memberPaths.includes(path))
      .map(path => `lacks ${path}`),
    ...target.memberPaths
      .filter(path => !expectedPaths.has(path))
      .map(path => `holds ${path}, which is missing or another target's`),
  ];
}

function checkTarget(target: XcodeTarget, directory: string): string[] {
  const info = readPlist<InfoPlist>(`${directory}/Info.plist`);
  const entitlements = readPlist<Record<string, string[] | undefined>>(
    `ios/${ENTITLEMENTS_PATH}`,
  );
  const appGroups = entitlements['com.apple.security.application-groups'];
  return [
    ...checkMembers(target, directory),
    ...listViolations([
      [
        hasSetting(target, 'INFOPLIST_FILE', `${target.name}/Info.plist`),
        'INFOPLIST_FILE is not its own Info.plist',
      ],
      [
        hasSetting(target, 'CODE_SIGN_ENTITLEMENTS', ENTITLEMENTS_PATH),
        `CODE_SIGN_ENTITLEMENTS is not ${ENTITLEMENTS_PATH}`,
      ],
      [
        appGroups?.includes(info.TuiqiaoAppGroup ?? '') === true,
        'is not entitled to its TuiqiaoAppGroup',
      ],
      [
        entitlements['keychain-access-groups']?.length === 1,
        'needs exactly one keychain access group',
      ],
      [
        info.UIAppFonts?.includes('Ionicons.ttf') === true,
        'UIAppFonts lacks Ionicons.ttf',
      ],
      [
        info.NSPhotoLibraryAddUsageDescription !== undefined,
        'lacks NSPhotoLibraryAddUsageDescription',
      ],
      [
        info.NSPhotoLibraryUsageDescription !== undefined,
        'lacks NSPhotoLibraryUsageDescription, which App Store Connect requires',
      ],
      [
        target.memberPaths.includes(`${directory}/PrivacyInfo.xcprivacy`),
        'lacks a privacy manifest',
      ],
    ]),
  ].map(problem => `Target ${target.name}: ${problem}`);
}

function checkExtension(app: XcodeTarget, keyboard: XcodeTarget): string[] {
  const info = readPlist<InfoPlist>(`${IOS_KEYBOARD_DIRECTORY}/Info.plist`);
  const frameworksPath = '@executable_path/../../Frameworks';
  return listViolations([
    [
      app.embeddedProducts.includes('Keyboard.appex'),
      'The app does not embed Keyboard.appex',
    ],
    [
      hasScript(app, 'dict/*.lexicon') && !hasScript(keyboard, 'dict/'),
      'The app, and only the app, must copy dict/*.lexicon',
    ],
    [
      hasScript(keyboard, 'ENTRY_FILE=index.keyboard.js') &&
        hasScript(keyboard, 'BUNDLE_CONFIG=metro.keyboard.config.js'),
      'The keyboard must bundle index.keyboard.js with metro.keyboard.config.js',
    ],
    [
      hasSetting(keyboard, 'LD_RUNPATH_SEARCH_PATHS', frameworksPath),
      `The keyboard's LD_RUNPATH_SEARCH_PATHS lacks ${frameworksPath}`,
    ],
    [
      info.NSExtension?.NSExtensionAttributes?.RequestsOpenAccess === true,
      'The keyboard does not set RequestsOpenAccess',
    ],
  ]);
}

function checkComponentRegistration(): string[] {
  const registered = findCaptures(
    readText(`${IOS_KEYBOARD_DIRECTORY}/ComponentRegistration.mm`),
    /@"(\w+)"/g,
  );
  const expected = [
    ...Object.values(svgPackage.codegenConfig.ios.componentProvider),
    ...listFiles([codegenConfig.jsSrcsDir], 'NativeComponent.ts')
      .flatMap(path => findCaptures(readText(path), /<NativeProps>\('(\w+)'/g))
      .map(name => `${name}ComponentView`),
    'KeyboardScrollViewComponentView',
  ];
  return listViolations([
    [
      registered.sort().join() === expected.sort().join(),
      `ComponentRegistration.mm must list exactly ${expected.join(', ')}`,
    ],
  ]);
}

export function checkIosProject(): string[] {
  const targets = readXcodeTargets();
  const app = targets.find(target => target.name === 'Tuiqiao');
  const keyboard = targets.find(target => target.name === 'Keyboard');
  if (!app || !keyboard) {
    return ['The Xcode project needs the targets Tuiqiao and Keyboard'];
  }
  return [
    ...checkTarget(app, IOS_APP_DIRECTORY),
    ...checkTarget(keyboard, IOS_KEYBOARD_DIRECTORY),
    ...checkExtension(app, keyboard),
    ...checkComponentRegistration(),
  ];
}
