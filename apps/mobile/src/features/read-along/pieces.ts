import type { Segment } from '@fanoos/catalog';

/** What never breaks across lines. Laid out as separate boxes, so the scripts can't reorder. */
export interface Piece {
  key: string;
  /** The timed word that lights it, or null. */
  wordIndex: number | null;
  latin: string;
  arabic: string;
  /** Closing punctuation, which follows the Arabic. */
  closing: string;
}

const CLOSING = /[.,;:!?’”)]*$/;

export function piecesOf({ text, arabic, words }: Segment): Piece[] {
  // A human recording is timed by sentence only.
  const parts = words ?? [{ text }, { text: '', arabic: arabic ?? undefined }];
  return parts.flatMap((word, index) => {
    const closing = word.arabic ? (CLOSING.exec(word.text)?.[0] ?? '') : '';
    const blank = { wordIndex: words ? index : null, latin: '', arabic: '', closing: '' };
    const latin = word.text.slice(0, word.text.length - closing.length).split(' ');
    return [
      ...latin.filter(Boolean).map((part) => ({ ...blank, latin: part })),
      ...(word.arabic ? [{ ...blank, arabic: word.arabic, closing }] : []),
    ].map((piece, place) => ({ ...piece, key: `${index}.${place}` }));
  });
}
