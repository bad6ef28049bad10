import { foldAccents } from '../../model/names';

/** Returns `text` without case, accents, spaces and punctuation. */
export function getWordKey(text: string): string {
  return foldAccents(text).replace(/[\s!-/:-@[-`{-~’‐-―（）]/g, '');
}

/** Returns the keys of a whitespace-separated word list. A phrase is written with hyphens. */
export function listWordKeys(wordList: string): string[] {
  return wordList.trim().split(/\s+/).map(getWordKey);
}

/** Returns a function that finds the name of the list that holds a word key. */
export function createWordLookup<Name extends string>(
  wordLists: Readonly<Record<Name, string>>,
): (wordKey: string) => Name | undefined {
  // The index is built on first use, which keeps it out of the app's start-up.
  let namesByKey: Map<string, Name> | undefined;
  return (wordKey) => {
    namesByKey ??= new Map(
      (Object.keys(wordLists) as Name[]).flatMap((name) =>
        listWordKeys(wordLists[name]).map((key) => [key, name] as const),
      ),
    );
    return namesByKey.get(wordKey);
  };
}
