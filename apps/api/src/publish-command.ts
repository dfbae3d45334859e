import { runCommand } from './command';
import { publish, rehearse } from './publish/publish';

await runCommand(['--dry-run', '--drafts'], async (settings, flags) => {
  const report = await (flags.includes('--dry-run') ? rehearse(settings) : publish(settings));
  console.info(report.join('\n'));
});
