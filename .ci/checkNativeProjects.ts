/** Checks what can be checked of the native projects without Xcode or the Android SDK. */
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

type Platform = 'ios' | 'android';

const FRONTEND_DIRECTORY = path.join(import.meta.dirname, '../frontend');

const SINGLE_PLATFORM_MODULES: Record<string, Platform> = {
  'app-blocker': 'android',
  'react-native-device-activity': 'ios',
  'react-native-vision-camera-barcode-scanner': 'android',
};

const APP_GROUP_FILES = [
  'ios/ReadingFocus/Info.plist',
  'ios/ReadingFocus/ReadingFocus.entitlements',
  'targets/ShieldAction/ShieldAction.entitlements',
  'targets/ShieldConfiguration/Info.plist',
  'targets/ShieldConfiguration/ShieldConfiguration.entitlements',
];

function runCommand(command: string, ...args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8' });
}

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty one. */
function findInvalidNodes(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(findInvalidNodes);
}

function checkSwiftSyntax(): string[] {
  registerDynamicLanguage({ swift });
  const files = runCommand('git', 'ls-files', '*.swift').trim().split('\n');
  return files.flatMap(file =>
    findInvalidNodes(parse('swift', readFileSync(file, 'utf8')).root()).map(
      node => `${file}:${node.range().start.line + 1}: Swift syntax error`,
    ),
  );
}

function hasNativeCode(packageName: string): boolean {
  return ['node_modules', '../node_modules'].some(modulesDirectory =>
    ['ios', 'android'].some(platform =>
      existsSync(path.join(modulesDirectory, packageName, platform)),
    ),
  );
}

function listNativeModules(): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const localModules = readdirSync('modules', { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  return [...Object.keys(dependencies).filter(hasNativeCode), ...localModules];
}

/** Runs the two resolvers that CocoaPods and Gradle run: for Expo modules and for all others. */
function listLinkedModules(platform: Platform): string[] {
  const [expoConfig, reactNativeConfig] = [
    'resolve',
    'react-native-config',
  ].map(subcommand =>
    JSON.parse(
      runCommand(
        'npx',
        'expo-modules-autolinking',
        subcommand,
        '--json',
        `--platform=${platform}`,
      ),
    ),
  );
  return [
    ...expoConfig.modules.map(
      (module: { packageName: string }) => module.packageName,
    ),
    ...Object.keys(reactNativeConfig.dependencies),
  ];
}

function checkAutolinking(platform: Platform): string[] {
  const linkedModules = listLinkedModules(platform);
  return listNativeModules().flatMap(name => {
    const isExpected = (SINGLE_PLATFORM_MODULES[name] ?? platform) === platform;
    if (linkedModules.includes(name) === isExpected) {
      return [];
    }
    return `${name} ${isExpected ? 'does' : 'must'} not autolink on ${platform}`;
  });
}

function readAppGroup(file: string): string | undefined {
  return /<string>(group\..+)<\/string>/.exec(readFileSync(file, 'utf8'))?.[1];
}

function checkAppGroup(): string[] {
  const appGroups = new Set(APP_GROUP_FILES.map(readAppGroup));
  if (appGroups.size === 1 && !appGroups.has(undefined)) {
    return [];
  }
  return [
    'The app group must be the same in each of these files:',
    ...APP_GROUP_FILES.map(
      file => `  ${file}: ${readAppGroup(file) ?? 'none'}`,
    ),
  ];
}

process.chdir(FRONTEND_DIRECTORY);
const errors = [
  ...checkSwiftSyntax(),
  ...checkAutolinking('ios'),
  ...checkAutolinking('android'),
  ...checkAppGroup(),
];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exit(1);
}
console.log('Swift syntax, autolinking and the app group are valid.');
