// Exports the phone bundles, and fails if one is too large or contains development code.
const { exportBundles, MAX_BYTECODE_BYTES, MAX_TOTAL_BYTES } = require('./exportBundles');

const ENTRY_MODULE_PATH = '/index.ts';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test)\//;

function listViolations({ modulePaths, bytecodeBytes, totalBytes }) {
  const violations = modulePaths
    .filter((modulePath) => DEVELOPMENT_PATH_PATTERN.test(modulePath))
    .map((modulePath) => `bundle contains development module ${modulePath}`);
  // A change of the path format would otherwise disable the check above silently.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    violations.push(`source map does not list entry module ${ENTRY_MODULE_PATH}`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`bytecodeBytes ${bytecodeBytes} exceeds ${MAX_BYTECODE_BYTES}`);
  }
  if (totalBytes > MAX_TOTAL_BYTES) {
    violations.push(`totalBytes ${totalBytes} exceeds ${MAX_TOTAL_BYTES}`);
  }
  return violations;
}

for (const bundle of exportBundles()) {
  const { platform, modulePaths, bytecodeBytes, totalBytes } = bundle;
  console.log(
    `${platform}: ${modulePaths.length} modules, ${bytecodeBytes} bytes of bytecode, ${totalBytes} with assets`,
  );
  for (const violation of listViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
