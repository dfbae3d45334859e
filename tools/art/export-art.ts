import { relative } from 'node:path';
import { ContentError } from '@fanoos/content';
import { findAppAssets } from './app-assets';
import { findPictures } from './pictures';

export interface ArtReport {
  exported: string[];
  upToDate: string[];
  problems: string[];
}

function complaintOf(error: unknown, path: string, root: string): string {
  if (error instanceof ContentError) {
    return error.problems
      .map(({ file, message }) => `${relative(root, file)}: ${message}`)
      .join('\n');
  }
  const message = error instanceof Error ? error.message : String(error);
  // An editor knows it as a file; sharp only ever saw its bytes.
  return `${path}: ${message.trim().replace(/^input buffer/i, 'this file')}`;
}

/** Exports the drawings with these ids, or all of them. A broken one does not stop the rest. */
export async function exportArt(root: string, ids: string[] = []): Promise<ArtReport> {
  const drawings = [...(await findPictures(root)), ...(await findAppAssets(root))];
  const chosen = drawings.filter(
    (drawing) => ids.length === 0 || drawing.ids.some((id) => ids.includes(id)),
  );
  const problems = ids
    .filter((id) => !chosen.some((drawing) => drawing.ids.includes(id)))
    .map(
      (id) =>
        `No drawing for "${id}". Name a story, du'a, soundscape or collection that has one, or "app".`,
    );
  const report: ArtReport = { exported: [], upToDate: [], problems };

  for (const drawing of chosen) {
    try {
      const source = drawing.read();
      if (await drawing.isUpToDate(source)) {
        report.upToDate.push(drawing.path);
      } else {
        await drawing.export(source);
        report.exported.push(drawing.path);
      }
    } catch (error) {
      report.problems.push(complaintOf(error, drawing.path, root));
    }
  }
  return report;
}
