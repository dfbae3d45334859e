import { join } from 'node:path';
import { ContentError, readText } from '@fanoos/content';
import { findAppAssets } from './app-assets';
import { findPictures } from './pictures';

export interface ArtReport {
  exported: string[];
  upToDate: string[];
  problems: string[];
}

function causeOf(error: unknown): string {
  if (error instanceof ContentError) return error.problems.map(({ message }) => message).join('; ');
  const message = error instanceof Error ? error.message : String(error);
  // An editor knows it as a file; sharp only ever saw its bytes.
  return message.trim().replace(/^input buffer/i, 'this file');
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
      const svg = readText(join(root, drawing.path));
      if (await drawing.isUpToDate(svg)) {
        report.upToDate.push(drawing.path);
      } else {
        await drawing.export(svg);
        report.exported.push(drawing.path);
      }
    } catch (error) {
      report.problems.push(`${drawing.path}: ${causeOf(error)}`);
    }
  }
  return report;
}
