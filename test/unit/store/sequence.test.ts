import {
  getNextIdentifier,
  getNextStrandPair,
  listSocketCounts,
  offsetIdentifier,
} from '../../../src/store/model/sequence';

const SEQUENCES = [
  ['C-0099', 'C-0100', 'C-0101'],
  ['Gi1/0/1', 'Gi1/0/2', 'Gi1/0/3'],
  ['99', '100', '101'],
  ['Desk 9 (north)', 'Desk 10 (north)', 'Desk 11 (north)'],
  ['2.14-A', '2.14-B', '2.15-A', '2.15-B'],
  ['1.09b', '1.10a', '1.10b'],
  ['D7 L', 'D7 R', 'D8 L'],
  ['2.14-C', '2.14-D', '2.15-A'],
  ['AP 2F', 'AP 3F', 'AP 4F'],
  ['Desk X', 'Desk Y', 'Desk Z'],
  ['３０９－Ｂ', '３１０－Ａ', '３１０－Ｂ'],
  ['9007199254740993', '9007199254740994'],
];

test.each(SEQUENCES.map((sequence) => [sequence]))('counts %j', (sequence) => {
  expect(sequence.map((_, offset) => offsetIdentifier(sequence[0]!, offset))).toEqual(sequence);
  expect(sequence.slice(0, -1).map(getNextIdentifier)).toEqual(sequence.slice(1));
});

test.each([
  [1, ['2.14-A', '2.15-A', '2.16-A']],
  [4, ['2.14-B', '2.14-C', '2.14-D', '2.15-A']],
  [2, ['3F-301-1', '3F-301-2', '3F-302-1']],
  [3, ['B12.D02', 'B12.D03', 'B13.D01']],
])('with %i sockets for each outlet, counts %j', (socketCount, sequence) => {
  expect(listSocketCounts(sequence[0]!)).toContain(socketCount);
  expect(sequence.map((_, offset) => offsetIdentifier(sequence[0]!, offset, socketCount))).toEqual(
    sequence,
  );
});

test.each([
  ['2.14-A', [1, 2, 3, 4]],
  ['2.14-D', [1, 4]],
  ['2.14L', [1, 2]],
  ['C-0099', [1]],
])('%s supports the socket counts %j', (identifier, expectedCounts) => {
  expect(listSocketCounts(identifier)).toEqual(expectedCounts);
});

test('text that cannot count has no later value', () => {
  expect(offsetIdentifier('Lobby', 0)).toBe('Lobby');
  expect(getNextIdentifier('Lobby')).toBeUndefined();
  expect(offsetIdentifier('Desk X', 3)).toBeUndefined();
  expect(offsetIdentifier('Desk A', 40)).toBeUndefined();
});

test.each([
  ['1-2', '3-4'],
  ['F09/10', 'F11/12'],
  ['7', '8'],
  ['blue', undefined],
])('the strands after %s are %s', (strandPair, expectedStrandPair) => {
  expect(getNextStrandPair(strandPair)).toBe(expectedStrandPair);
});
