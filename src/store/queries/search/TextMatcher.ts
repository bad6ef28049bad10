import type { SearchBlock, SearchTarget } from './searchBlock';
import { joinFields } from './searchText';

/** Matches a target that has every pattern in one of its texts, and at least one in `ownText`. */
class TextMatcher {
  /** Likeliest to reject first: the longest, and later the ones that rejected an entry last. */
  private readonly patterns: string[];

  constructor(patterns: readonly string[]) {
    this.patterns = Array.from(new Set(patterns)).sort((left, right) => right.length - left.length);
  }

  isMatch({ ownText, pathText }: SearchTarget): boolean {
    return (
      this.hasAnyPattern(ownText) &&
      this.patterns.every((pattern) => pathText.includes(pattern) || ownText.includes(pattern))
    );
  }

  /** When an entry lacks a pattern, one `indexOf` skips to the next entry that has it. */
  listMatchingEntries<Entry extends SearchTarget>(block: SearchBlock<Entry>): Entry[] {
    const { entries, offsets, ownText, pathText } = block;
    const patterns = pathText ? this.listMissingPatterns(pathText) : this.patterns;
    const matches: Entry[] = [];
    for (let entryIndex = 0; entryIndex < entries.length; entryIndex++) {
      for (let patternIndex = 0; patternIndex < patterns.length; patternIndex++) {
        const pattern = patterns[patternIndex] as string;
        const offset = ownText.indexOf(pattern, offsets[entryIndex]);
        if (offset >= 0 && offset < (offsets[entryIndex + 1] as number)) continue;
        // `pattern` moves to the front, and the loop tests all others on the new entry.
        for (; patternIndex > 0; patternIndex--) {
          patterns[patternIndex] = patterns[patternIndex - 1] as string;
        }
        patterns[0] = pattern;
        if (offset < 0) return matches;
        while (offset >= (offsets[entryIndex + 1] as number)) entryIndex++;
      }
      const entry = entries[entryIndex] as Entry;
      if (this.hasAnyPattern(entry.ownText)) matches.push(entry);
    }
    return matches;
  }

  // These two run for every candidate, and without a JIT a callback costs as much as its test.

  hasAnyPattern(text: string): boolean {
    const { patterns } = this;
    for (let index = 0; index < patterns.length; index++) {
      if (text.includes(patterns[index] as string)) return true;
    }
    return false;
  }

  private listMissingPatterns(text: string): string[] {
    const { patterns } = this;
    const missingPatterns: string[] = [];
    for (let index = 0; index < patterns.length; index++) {
      const pattern = patterns[index] as string;
      if (!text.includes(pattern)) missingPatterns.push(pattern);
    }
    return missingPatterns;
  }
}

/** Indexed by `RANKS`. A target that matches at one rank matches at every worse rank. */
export function createRankMatchers(
  words: readonly string[],
): readonly [TextMatcher, TextMatcher, TextMatcher, TextMatcher] {
  return [
    new TextMatcher([joinFields([words.join(' ')])]),
    new TextMatcher(words.map((word) => ` ${word} `)),
    new TextMatcher(words.map((word) => ` ${word}`)),
    new TextMatcher(words),
  ];
}
