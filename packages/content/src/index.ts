export * from './built';
export { checkContent } from './check/content';
export type { CollectionSource } from './collection';
export { ContentError, describeProblem, failOn, type Problem, readEach } from './content-error';
export { creditsOf } from './credits';
export { type DuaSource, type Phrase, readDua } from './dua';
export { readText, sha256 } from './files';
export { type Glossary, type GlossaryEntry, parseGlossary, readGlossary } from './glossary';
export type { ItemFolder } from './item-folder';
export type { Label } from './labels';
export {
  type Library,
  type Listing,
  listFolders,
  listItems,
  readLibrary,
  type Shelf,
} from './library';
export * from './narration';
export { findPicture, type PictureName, readPicture } from './picture';
export type { Recording } from './recording';
export { type Paragraph, sentencesOf, wordsOf } from './script';
export type { Sentence, Term, Word } from './sentences';
export { readSoundscape, type SoundscapeSource } from './soundscape';
export { type ChapterSource, readStory, type StorySource } from './story';
export { typeset } from './typography';
