import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_EXPORT_BYTE_COUNT = 18_000_000;

function readExportedJson(filePath) {
  return JSON.parse(readFileSync(path.join('dist', filePath), 'utf8'));
}

describe.each(['android', 'ios'])('the %s export', (platform) => {
  const { bundle, assets } = readExportedJson('metadata.json').fileMetadata[platform];
  const { sources } = readExportedJson(`${bundle}.map`);

  it('starts from the production entry point', () => {
    expect(sources).toContain('/index.tsx');
  });

  it('has no development or test code', () => {
    expect(sources.filter((source) => /^\/(dev|test|scripts)\/|\.test\.tsx?$/.test(source))).toEqual([]);
  });

  it('keeps the CAS off the app thread', () => {
    expect(sources.filter((source) => source.includes('@cortex-js'))).toEqual([]);
  });

  it('is under 18 MB', () => {
    const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
    const byteCount = [...filePaths].reduce((total, filePath) => total + statSync(path.join('dist', filePath)).size, 0);
    expect(byteCount).toBeLessThan(MAX_EXPORT_BYTE_COUNT);
  });

  it('has only the fonts and the icon set in use', () => {
    const assetsByHash = readExportedJson('assetmap.json');
    const fontNames = assets
      .filter(({ ext }) => ext === 'ttf')
      .map((font) => assetsByHash[path.basename(font.path)].name);
    expect(fontNames.sort()).toEqual([
      'Ionicons',
      'SpaceGrotesk_400Regular',
      'SpaceGrotesk_500Medium',
      'SpaceGrotesk_600SemiBold',
      'SpaceGrotesk_700Bold',
    ]);
  });
});
