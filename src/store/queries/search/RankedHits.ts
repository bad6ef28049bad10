import type { SearchHit } from './searchIndex';

/** Best first: the query is a whole field, or its words are whole words, prefixes or substrings. */
export const RANKS = { exact: 0, word: 1, prefix: 2, substring: 3 } as const;

/** Keeps the `capacity` best hits. Of two hits with one rank, the one added first is better. */
export class RankedHits {
  /** The worst rank that can still be kept, or -1 once no later hit can. */
  maxRank: number = RANKS.substring;
  private readonly hitsByRank = Object.values(RANKS).map(() => new Map<string, SearchHit>());

  constructor(private readonly capacity: number) {}

  /** A record that is added twice keeps its better rank. */
  addHit({ table, id, isNumberMatch }: SearchHit, rank: number): void {
    const earlierRank = this.hitsByRank.findIndex((hits) => hits.has(id));
    if (rank > this.maxRank || (earlierRank >= 0 && earlierRank <= rank)) return;
    this.hitsByRank[earlierRank]?.delete(id);
    this.hitsByRank[rank]?.set(id, { table, id, isNumberMatch });

    let hitCount = 0;
    const fullRank = this.hitsByRank.findIndex((hits) => (hitCount += hits.size) >= this.capacity);
    if (fullRank >= 0) this.maxRank = fullRank - 1;
  }

  listHits(): SearchHit[] {
    return this.hitsByRank.flatMap((hits) => Array.from(hits.values())).slice(0, this.capacity);
  }
}
