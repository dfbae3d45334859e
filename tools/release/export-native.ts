import { checkContactSettings, contentAddress } from '../../apps/mobile/app.config';
import { exportBundles, megabytes, platforms } from './bundles';
import { checkBundle } from './check-bundle';
import { repoPath } from './expo';
import { compile, makesBytecode } from './hermes';

async function exportNative() {
  const address = contentAddress();
  const advice = checkContactSettings();
  const bundles = await exportBundles(platforms, address, repoPath('apps/mobile/dist'));
  const format = makesBytecode ? 'Hermes bytecode' : 'JavaScript, as Hermes has no compiler here';
  for (const bundle of bundles) {
    const bytes = makesBytecode ? await compile(bundle) : bundle.code.length;
    console.log(`\n${bundle.platform}: ${megabytes(bytes)} of ${format}`);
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
