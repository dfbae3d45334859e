import { checkContactSettings, contentAddress } from '../../apps/mobile/app.config';
import { exportBundles, makesBytecode, megabytes } from './bundles';
import { checkBundle } from './check-bundle';
import { repoPath } from './expo';

async function exportNative() {
  const address = contentAddress();
  const advice = checkContactSettings();
  const bundles = await exportBundles(['ios', 'android'], address, repoPath('apps/mobile/dist'));
  const format = makesBytecode ? 'Hermes bytecode' : 'JavaScript, as Hermes has no compiler here';
  for (const bundle of bundles) {
    console.log(`\n${bundle.platform}: ${megabytes(bundle.code.length)} of ${format}`);
    for (const { passed, finding } of checkBundle(bundle, address)) {
      console.log(`  ${passed ? '✓' : '✗'} ${finding}`);
      if (!passed) process.exitCode = 1;
    }
  }
  for (const line of advice) console.warn(`\n${line}`);
}

exportNative().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
