import { findBundleViolations, MAX_BYTECODE_BYTES } from './releaseBundleRules';

const bundle = { projectRoot: '/project', sourcePaths: ['/project/index.js'], bytecodeBytes: MAX_BYTECODE_BYTES };

test('accepts bytecode at exactly the limit', () => {
  expect(findBundleViolations(bundle)).toEqual([]);
});

test('rejects bytecode over the limit', () => {
  expect(findBundleViolations({ ...bundle, bytecodeBytes: MAX_BYTECODE_BYTES + 1 })).toEqual([
    expect.stringContaining('bytecodeBytes=7500001'),
  ]);
});

test.each(['dev/fakes/fakeBilling.ts', 'test/fakes/fakeLocationSource.ts'])('rejects a bundle with %s', modulePath => {
  expect(findBundleViolations({ ...bundle, sourcePaths: [`/project/${modulePath}`] })).toEqual([
    expect.stringContaining(modulePath),
  ]);
});

test("accepts a package's own dev directory", () => {
  expect(findBundleViolations({ ...bundle, sourcePaths: ['/project/node_modules/library/dev/index.js'] })).toEqual([]);
});
