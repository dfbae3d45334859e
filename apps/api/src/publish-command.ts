import { runCommand } from './command';
import { openDataFolder } from './db/data-folder';
import { describePublication, publish } from './publish/publish';

await runCommand(async (settings) => {
  const data = await openDataFolder(settings);
  try {
    console.info(describePublication(await publish(settings.contentDir, data)));
  } finally {
    data.close();
  }
});
