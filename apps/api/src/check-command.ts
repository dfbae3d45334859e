import { runCommand } from './command';
import { prepareRelease } from './publish/prepare';

await runCommand(['--drafts'], (settings) => {
  const { notes } = prepareRelease(settings);
  const verdict = `The content is ready to ${settings.withDrafts ? 'preview' : 'publish'}.`;
  console.info([...notes, verdict].join('\n'));
});
