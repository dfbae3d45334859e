import type { Problem } from '../content-error';
import { wordsOf } from '../script';
import type { Word } from '../sentences';
import type { StorySource } from '../story';

export function checkHonorifics({ figure, honorific, chapters, file }: StorySource): Problem[] {
  if (!honorific) return [];
  return chapters.map(wordsOf).flatMap((words) => {
    const firstMentions = peopleIn(figure.english).map((person) =>
      words.findIndex((word) => mentions(word, person)),
    );
    return words
      .filter((_, at) => firstMentions.includes(at) && !isHonorific(words[at + 1]))
      .map(({ line, term }) => ({
        file,
        line,
        message: `this is the chapter’s first mention of ${term?.entry.english}; give the honorific straight after it`,
      }));
  });
}

/** "Hasan and Husayn" is one entry of the glossary. */
function peopleIn(name: string): string[] {
  return name.split(' and ');
}

function mentions({ term }: Word, person: string): boolean {
  return term ? peopleIn(term.entry.english).some((name) => isSameName(name, person)) : false;
}

/** Anas and Anas ibn Malik are one person. */
function isSameName(one: string, other: string): boolean {
  return `${one} `.startsWith(`${other} `) || `${other} `.startsWith(`${one} `);
}

function isHonorific(word: Word | undefined): boolean {
  return word?.term?.entry.kind === 'honorific';
}
