// Joiners stay: emoji and some scripts are built with them.
const INVISIBLE = /(?![\s\p{Join_Control}])[\p{Cc}\p{Cf}]/gu;

/** One spelling for text however it was typed: composed accents, straight quotes, single spaces. */
export function plain(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[‘’ʼʿʾ]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(INVISIBLE, '')
    .replace(/—/g, ' — ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Text as a child sees it. An apostrophe that begins a word, as an ayn does, opens: ‘alayhi. */
export function typeset(text: string): string {
  return plain(text)
    .replace(/(?<=(?:^|\s)[("']*)"/g, '“')
    .replace(/(?<=(?:^|\s)[(“']*)'/g, '‘')
    .replace(/"/g, '”')
    .replace(/'/g, '’');
}
