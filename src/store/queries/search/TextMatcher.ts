import type { SearchBlock, SearchTarget } from './searchIndex';
import { joinFields } from './searchText';

/** Matches a target that has every pattern in one of its texts, and at least one in `ownText`. */
export class TextMatcher {
  /** Likeliest to reject first: the longest, and later the one that rejected the last target. */
  private readonly patterns: string[];

  constructor(patterns: readonly string[]) {
    this.patterns = Array.from(new Set(patterns)).sort((left, right) => right.length - left.length);
  }

  isMatch({ ownText, pathText }: SearchTarget): boolean {
    const { patterns } = this;
    if (patterns.length === 1) return ownText.includes(patterns[0] as string);
    let hasOwnMatch = false;
    for (let index = 0; index < patterns.length; index++) {
      const pattern = patterns[index] as string;
      if (pathText.includes(pattern)) continue;
      hasOwnMatch = ownText.includes(pattern);
      if (hasOwnMatch) continue;
      patterns[index] = patterns[0] as string;
      patterns[0] = pattern;
      return false;
    }
    return hasOwnMatch || patterns.some((pattern) => ownText.includes(pattern));
  }

  listMatchingEntries<Entry extends SearchTarget>(block: SearchBlock<Entry>): Entry[] {
    let candidates = block.entries;
    for (const pattern of this.patterns) {
      if (block.pathText.includes(pattern)) continue;
      candidates = candidates.filter((entry) => entry.ownText.includes(pattern));
    }
    return candidates.filter((entry) => this.isMatch(entry));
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
