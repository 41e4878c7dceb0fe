import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_TIMEOUT_MS = 600_000;
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'surd-prebuild-'));

function readProjectFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readManifest(sourceSet) {
  return readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

/** Gradle merges the manifest of every native library into the app's. */
function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectDirectory });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it('removes every Android permission from the release build', () => {
  const manifests = [readManifest('main'), readManifest('release'), ...readLibraryManifests()].join('\n');
  const elements = [...manifests.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)];
  const removals = elements.filter(([element]) => element.includes('tools:node="remove"'));
  expect(new Set(removals.map(([, name]) => name))).toEqual(new Set(elements.map(([, name]) => name)));
});

it('turns Android backup off', () => {
  expect(readManifest('main')).toContain('android:allowBackup="false"');
});

it('excludes the stored data from iOS backups', () => {
  expect(readProjectFile('ios/Surd/Info.plist')).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
});

it.each([
  { name: 'MetricsOptOut', value: true },
  { name: 'EnableSafeBrowsing', value: false },
])('keeps the Android WebView from contacting its vendor: $name is $value', ({ name, value }) => {
  expect(readManifest('release')).toContain(`"android.webkit.WebView.${name}" android:value="${value}"`);
});

it('declares no iOS permission', () => {
  expect(readProjectFile('ios/Surd/Info.plist')).not.toContain('UsageDescription');
});
