import { exportArt } from './export-art';

const USAGE = `Usage: npm run art -- [ids]

Exports the SVG, PNG and JPEG pictures that changed. An id is the folder name of a story, du'a,
soundscape or collection, or "app" for the art bundled with the app. With no ids, all are checked.`;

async function main(args: string[]): Promise<void> {
  if (args.includes('--help')) {
    console.log(USAGE);
    return;
  }
  const { exported, upToDate, problems } = await exportArt(process.cwd(), args);
  for (const path of exported) console.log(`Exported ${path}`);
  for (const problem of problems) console.error(problem);
  console.log(
    `${exported.length} exported, ${upToDate.length} up to date, ${problems.length} failed.`,
  );
  if (problems.length > 0) process.exitCode = 1;
}

void main(process.argv.slice(2));
