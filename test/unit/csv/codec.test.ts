import {
  decodeUtf8,
  MAX_FILE_BYTE_COUNT,
  validateFileSize,
} from '../../../src/store/csv/decodeFile';
import { parseCsv } from '../../../src/store/csv/parseCsv';
import { serializeCsvRow } from '../../../src/store/csv/serializeCsv';
import { escapeText, unescapeText } from '../../../src/store/csv/textEscape';
import { parseTimestamp } from '../../../src/store/csv/timestamps';
import { runTask } from '../../../src/store/model/task';

const parseText = (text: string, delimiter = ',') => runTask(parseCsv(text, delimiter));

describe('parseCsv', () => {
  test.each([
    ['a,"b,c","d""e",', ['a', 'b,c', 'd"e', '']],
    ['19" rack,a"b"c', ['19" rack', 'a"b"c']],
    ['a,  "b,c" ,d', ['a', 'b,c', 'd']],
    ['"a\r\nb\nc\rd",e', ['a\r\nb\nc\rd', 'e']],
    ['\ufeff"a","",""""', ['a', '', '"']],
  ])('reads %j', (text, cells) => {
    expect(parseText(text)).toEqual({ rows: [{ line: 1, cells }], errors: [] });
  });

  test('keeps empty cells before a quoted cell with a tab delimiter', () => {
    expect(parseText('a\t\t"b\tc"\t', '\t').rows[0]?.cells).toEqual(['a', '', 'b\tc', '']);
  });

  test('numbers each row by the physical line where it starts', () => {
    const { rows } = parseText('a\r\n\r\n"b\r\n\n",c,"\rd"\n , \re\r"f"');
    expect(rows.map(({ line }) => line)).toEqual([1, 3, 8, 9]);
  });

  test('reports an unclosed quote on the line where its row starts', () => {
    expect(parseText('a\nb,"c\nd').errors).toEqual([
      { line: 2, value: '"c', error: { code: 'unclosedQuote' } },
    ]);
  });

  test('reports text after a closing quote and reads the next row', () => {
    const { rows, errors } = parseText('"19" rack,a\nb');
    expect(errors).toEqual([{ line: 1, value: '"19" rack', error: { code: 'textAfterQuote' } }]);
    expect(rows[1]).toEqual({ line: 2, cells: ['b'] });
  });
});

test('serializeCsvRow quotes only the cells that need it', () => {
  expect(serializeCsvRow(['a b', 'a,b', 'a"b', 'a\nb', '', 'a|b'], ',')).toBe(
    'a b,"a,b","a""b","a\nb",,a|b',
  );
});

describe('escapeText', () => {
  test.each([
    ...['=SUM(A1)', '+49', '-A', '@home', 'TRUE', 'false', "'=A1", "''007"],
    ...['1/2', '007', '2.10', '1:2', '1E5', 'DEC-01', '1 march', '3 PM', '123456789012', '１２'],
  ])('adds an apostrophe to %s', (text) => {
    expect(escapeText(text)).toBe(`'${text}`);
    expect(unescapeText(`'${text}`)).toBe(text);
  });

  test.each([
    '0',
    '7',
    '12345678901',
    'Gi1/0/1',
    '2.14-A',
    'May',
    'Decke 1',
    '机房1',
    'É1',
    "'Desk",
    "'7",
    'true love',
  ])('leaves %s as it is', (text) => {
    expect(escapeText(text)).toBe(text);
    expect(unescapeText(text)).toBe(text);
  });
});

describe('parseTimestamp', () => {
  test.each([
    ['2027-01-07T10:00:00.123Z', '2027-01-07T10:00:00.123Z'],
    ['2028-02-29T23:59:59.999Z', '2028-02-29T23:59:59.999Z'],
    ['2027-01-07 10:00', '2027-01-07T10:00Z'],
    ['2027-01-07', '2027-01-07T00:00Z'],
    ['2027-01-07T11:30:00+01:30', '2027-01-07T10:00Z'],
    ['2027-01-07 05:00:00.250000 -0500', '2027-01-07T10:00:00.250Z'],
    ['2027/1/7 9:05', '2027-01-07T09:05Z'],
    ['２０２７年1月7日 10:00', '2027-01-07T10:00Z'],
    ['07.01.2027 10:00', '2027-01-07T10:00Z'],
    ['31/01/2027', '2027-01-31T00:00Z'],
    ['1/31/2027 12:30:00 AM', '2027-01-31T00:30Z'],
    ['Jan 7, 2027, 1:00 PM', '2027-01-07T13:00Z'],
    ['7-Jan-2027', '2027-01-07T00:00Z'],
  ])('reads %s', (text, expected) => {
    expect(parseTimestamp(text)).toBe(Date.parse(expected));
  });

  test.each([
    '2027-02-30T10:00:00.000Z',
    '2027-13-01',
    '2027-01-07 25:00',
    '46394',
    '7/1/27',
    'Foo 7 2027',
    'yesterday',
  ])('rejects %s', (text) => expect(parseTimestamp(text)).toBe('invalidTimestamp'));

  test('does not guess the order of day and month', () => {
    expect(parseTimestamp('07/01/2027 10:00')).toBe('ambiguousDate');
  });
});

describe('decoding', () => {
  test('decodes characters that span two chunks', () => {
    const text = '机😀'.repeat(50_000);
    expect(runTask(decodeUtf8(Buffer.from(text)))).toBe(text);
  });

  test.each([
    ['Latin-1', Buffer.from('Büro', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffrecord', 'utf16le')],
    ['a truncated character', Buffer.from('机').subarray(0, 2)],
  ])('rejects %s', (_name, bytes) => {
    expect(runTask(decodeUtf8(bytes))).toBeUndefined();
  });

  test('accepts exactly 20 × 1024 × 1024 bytes', () => {
    expect(validateFileSize(20 * 1024 * 1024)).toBeUndefined();
    expect(validateFileSize(MAX_FILE_BYTE_COUNT + 1)?.code).toBe('fileTooLarge');
  });
});
