import { foldAccents } from '../../model/names';
import { findLengthUnit } from '../cells/parseLength';
import { findPortKind } from '../cells/portKinds';
import { HEADER_WORDS, type HeaderConcept } from '../vocabulary/headerWords';
import { createWordLookup } from '../vocabulary/wordIndex';

const findHeaderConcept = createWordLookup(HEADER_WORDS);

const MAX_HEADER_LENGTH = 80;
const MAX_PHRASE_TOKEN_COUNT = 3;
const MIN_COMPOUND_PART_LENGTH = 2;
const TOKEN_PATTERN = /rj45|u[位数]置?|[a-z]+|[\u3040-\u30fa\u30fc\u4e00-\u9fff]+/g;

/** The first rule whose concepts are all in a header gives its subject. */
const SUBJECT_RULES = [
  ['unmapped', 'attribute'],
  ['comment', 'comment'],
  ['lengthUnit', 'length', 'unit'],
  ['length', 'length'],
  ['unmapped', 'colour', 'strand'],
  ['unmapped', 'colour', 'outlet'],
  ['colour', 'colour'],
  ['status', 'status'],
  ['service', 'service'],
  ['unmapped', 'type', 'outlet'],
  ['unmapped', 'type', 'device'],
  ['unmapped', 'type', 'switch'],
  ['unmapped', 'type', 'panel'],
  ['unmapped', 'type', 'rack'],
  ['unmapped', 'type', 'port'],
  ['unmapped', 'type', 'interface'],
  ['patchCableType', 'type', 'patchCable'],
  ['cableType', 'type'],
  ['switchPort', 'switch', 'port'],
  ['switchPort', 'switch', 'interface'],
  ['port', 'module', 'port'],
  ['module', 'module'],
  ['switchRuPosition', 'switch', 'ruPosition'],
  ['switchRack', 'switch', 'rack'],
  ['unmapped', 'switch', 'room'],
  ['switch', 'switch'],
  ['panelPort', 'panel', 'port'],
  ['panelPort', 'panel', 'outlet'],
  ['panelPort', 'patchCable', 'port'],
  ['outletRoom', 'outlet', 'room'],
  ['outletRoom', 'device', 'room'],
  ['outletPort', 'outlet', 'port'],
  ['outlet', 'outlet'],
  ['devicePort', 'device', 'port'],
  ['devicePort', 'device', 'interface'],
  ['portLabel', 'port', 'label'],
  ['port', 'port'],
  ['interface', 'interface'],
  ['ruPosition', 'ruPosition'],
  ['rack', 'rack', 'panel'],
  ['room', 'room', 'panel'],
  ['device', 'device'],
  ['panel', 'panel'],
  ['equipmentRoom', 'rack', 'room'],
  ['rack', 'rack'],
  ['equipmentRoom', 'equipmentRoom'],
  ['room', 'room'],
  ['building', 'building'],
  ['patchCableId', 'patchCable'],
  ['cableId', 'cable'],
  ['strandPair', 'strand'],
  ['cableId', 'trunk'],
  ['label', 'label'],
  ['lengthUnit', 'unit'],
  ['room', 'local'],
  ['name', 'name'],
  ['number', 'number'],
  ['end', 'nearEnd'],
  ['end', 'farEnd'],
  ['end', 'letterA'],
] as const satisfies readonly (readonly [string, ...HeaderConcept[]])[];

/** What a header says that its column holds, before values and other columns are considered. */
export type HeaderSubject = (typeof SUBJECT_RULES)[number][0] | 'portKind';

export interface HeaderClass {
  /** Absent if the header has no known word. */
  readonly subject?: HeaderSubject;
  readonly concepts: ReadonlySet<HeaderConcept>;
  readonly hasUnknownWord: boolean;
}

/** Splits a German compound or a run of CJK text by longest match. Unknown text is `undefined`. */
function splitCompound(token: string): (HeaderConcept | undefined)[] {
  const isLatin = /^[a-z]/.test(token);
  const minLength = isLatin ? MIN_COMPOUND_PART_LENGTH : 1;
  const concepts: (HeaderConcept | undefined)[] = [];
  for (let start = 0; start < token.length;) {
    let end = token.length;
    while (end - start >= minLength && !findHeaderConcept(token.slice(start, end))) end--;
    const isKnown = end - start >= minLength;
    if (!isKnown && isLatin) return [undefined];
    concepts.push(findHeaderConcept(token.slice(start, end)));
    start = isKnown ? end : start + 1;
  }
  return concepts;
}

function listConcepts(tokens: readonly string[]): (HeaderConcept | undefined)[] {
  const [firstToken] = tokens;
  if (firstToken === undefined) return [];
  for (let count = Math.min(MAX_PHRASE_TOKEN_COUNT, tokens.length); count > 0; count--) {
    const concept = findHeaderConcept(tokens.slice(0, count).join(''));
    if (concept) return [concept, ...listConcepts(tokens.slice(count))];
  }
  const concepts = findLengthUnit(firstToken) ? [] : splitCompound(firstToken);
  return [...concepts, ...listConcepts(tokens.slice(1))];
}

export function classifyHeader(header: string): HeaderClass {
  if (header.length > MAX_HEADER_LENGTH) return { concepts: new Set(), hasUnknownWord: true };
  const text = foldAccents(header.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replace(/#/g, ' no ')
    .replace(/^de\b/, 'from');
  const foundConcepts = listConcepts(text.match(TOKEN_PATTERN) ?? []);
  const concepts = new Set(foundConcepts.filter((concept) => concept !== undefined));
  const rule = SUBJECT_RULES.find(([, ...required]) =>
    required.every((concept) => concepts.has(concept)),
  );
  const unknownWordCount = foundConcepts.filter((concept) => concept === undefined).length;
  // "Rear" alone heads what the panel's fixed cable leads to.
  const isRear =
    !rule && unknownWordCount === 1 && /^\D+$/.test(text) && findPortKind(text) === 'rear';
  return { subject: isRear ? 'outlet' : rule?.[0], concepts, hasUnknownWord: unknownWordCount > 0 };
}
