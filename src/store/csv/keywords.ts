import { normalizeName } from '../model/names';

const BRITISH_SPELLINGS = new Map([
  ['fiber', 'fibre'],
  ['color', 'colour'],
]);

const MAX_KEYWORD_LENGTH = 64;

/** The headers or the enum values of the format. */
export interface KeywordSet<Keyword extends string> {
  readonly keywords: readonly Keyword[];
  /** Ignores letter case, character width, spaces, underscores, hyphens and American spelling. */
  readonly findKeyword: (text: string) => Keyword | undefined;
}

function getKeywordKey(text: string): string {
  const key = normalizeName(text).replace(/[ _-]/g, '');
  return BRITISH_SPELLINGS.get(key) ?? key;
}

export function createKeywordSet<Keyword extends string>(
  keywords: readonly Keyword[],
): KeywordSet<Keyword> {
  const keywordsByKey = new Map<string, Keyword>();
  for (const keyword of keywords) {
    keywordsByKey.set(keyword, keyword).set(getKeywordKey(keyword), keyword);
  }
  return {
    keywords,
    findKeyword: (text) =>
      text.length > MAX_KEYWORD_LENGTH
        ? undefined
        : (keywordsByKey.get(text) ?? keywordsByKey.get(getKeywordKey(text))),
  };
}
