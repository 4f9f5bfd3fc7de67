const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 6_000_000;
const MAX_TOTAL_BYTES = 8_000_000;

/** Runs `expo export` into `dist/<directoryName>`, logging to stderr, and returns that path. */
function runExpoExport(directoryName, cliArguments, projectDirectory = '.') {
  const outputDirectory = path.resolve('dist', directoryName);
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--output-dir', outputDirectory, ...cliArguments],
    { cwd: projectDirectory, stdio: ['ignore', process.stderr, process.stderr] },
  );
  return outputDirectory;
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readFileMetadata(exportDirectory, platform) {
  return readJson(path.join(exportDirectory, 'metadata.json')).fileMetadata[platform];
}

function measureSizes(exportDirectory, platform) {
  const { bundle, assets } = readFileMetadata(exportDirectory, platform);
  const getFileSize = (filePath) => statSync(path.join(exportDirectory, filePath)).size;
  const bytecodeBytes = getFileSize(bundle);
  const totalBytes = assets.reduce((sum, asset) => sum + getFileSize(asset.path), bytecodeBytes);
  return { bytecodeBytes, totalBytes };
}

/** Returns the paths in the bundle's source map, such as "/src/state/store.ts". */
function listModulePaths(exportDirectory, platform) {
  const { bundle } = readFileMetadata(exportDirectory, platform);
  return readJson(path.join(exportDirectory, `${bundle}.map`)).sources;
}

/**
 * Exports the phone bundles and returns their modules and release sizes. Hermes moves debug
 * information out of the bytecode when it writes a source map. By default Gradle requests one and
 * Xcode does not, so the iOS size comes from a second export without it.
 */
function exportBundles() {
  const bundleDirectory = runExpoExport('bundles', [
    '--source-maps',
    '--platform=ios',
    '--platform=android',
  ]);
  const releaseDirectories = {
    android: bundleDirectory,
    ios: runExpoExport('ios-release', ['--platform=ios']),
  };
  return Object.entries(releaseDirectories).map(([platform, releaseDirectory]) => ({
    platform,
    modulePaths: listModulePaths(bundleDirectory, platform),
    ...measureSizes(releaseDirectory, platform),
  }));
}

module.exports = { exportBundles, MAX_BYTECODE_BYTES, MAX_TOTAL_BYTES, runExpoExport };
