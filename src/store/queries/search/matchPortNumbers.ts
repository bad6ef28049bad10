import { MAX_PANEL_PORT_COUNT } from '../../model/limits';
import { getPortId } from '../../model/records';
import { type RankedHits, RANKS } from './RankedHits';
import type { HierarchyBlock, HierarchyEntry } from './searchIndex';
import { createRankMatchers } from './TextMatcher';

/** The word for a port in each language, as in the heading `PP-A · Port 3`. */
const TRAILING_PORT_WORD = /(?: ·)?(?:(?:^| )(?:port|porta|puerto)| ?端口| ?ポート)$/;
/** `3`, `pp-a-03`, `pp-a/3` or `a12`. */
const NUMBERED_WORD = /^(.*?)[-/:.#]?(\d+)$/;

/** One way to read a query as a panel and a port number. */
interface PortReference {
  readonly portNumber: number;
  readonly precedingText: string;
  /** All words except the port number. */
  readonly panelWords: readonly string[];
}

function listPortReferences(words: readonly string[]): PortReference[] {
  return words.flatMap((word, index) => {
    const [, stem = '', digits] = NUMBERED_WORD.exec(word) ?? [];
    const portNumber = Number(digits);
    if (!portNumber || portNumber > MAX_PANEL_PORT_COUNT) return [];
    const text = [...words.slice(0, index), stem].join(' ').trim();
    return Array.from(new Set([text, text.replace(TRAILING_PORT_WORD, '')]), (precedingText) => ({
      portNumber,
      precedingText,
      panelWords: [...precedingText.split(' '), ...words.slice(index + 1)].filter(Boolean),
    }));
  });
}

function collectReferenceHits(
  panelBlocks: readonly HierarchyBlock[],
  { portNumber, precedingText, panelWords }: PortReference,
  hits: RankedHits,
): void {
  const matchers = createRankMatchers(panelWords);
  const wordMatcher = matchers[RANKS.word];

  function getRank(panel: HierarchyEntry): number {
    const hasFullName = panel.foldedName.split(' ').every((word) => panelWords.includes(word));
    if (!hasFullName) return RANKS.substring;
    if (!wordMatcher.isMatch(panel)) return RANKS.prefix;
    return ` ${precedingText}`.endsWith(` ${panel.foldedName}`) ? RANKS.exact : RANKS.word;
  }

  for (const block of panelBlocks) {
    if (hits.maxRank < RANKS.exact) return;
    if (!wordMatcher.hasAnyPattern(block.nameText)) continue;
    // Even at the last rank, which is for a partial name, each word must be a prefix.
    const matcher = hits.maxRank > RANKS.word ? matchers[RANKS.prefix] : wordMatcher;
    matcher.listMatchingEntries(block).forEach((panel) => {
      const hasNameWord = wordMatcher.hasAnyPattern(` ${panel.foldedName} `);
      if (!hasNameWord || portNumber > panel.portCount) return;
      const id = getPortId(panel.id, portNumber);
      hits.addHit({ table: 'ports', id, isNumberMatch: true }, getRank(panel));
    });
  }
}

/** Adds the ports that `words` name by panel and number, as in `PP-A 3` or `Warehouse PP-A-3`. */
export function collectPortNumberHits(
  panelBlocks: readonly HierarchyBlock[],
  words: readonly string[],
  hits: RankedHits,
): void {
  for (const reference of listPortReferences(words)) {
    collectReferenceHits(panelBlocks, reference, hits);
  }
}
