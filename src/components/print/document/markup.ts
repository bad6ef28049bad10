/** HTML that is safe to embed. Only `markup` creates it. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Markup };

/** `false` and `undefined` render as nothing. */
export type MarkupValue = Markup | string | number | false | undefined | readonly MarkupValue[];

const SPECIAL_CHARACTER = /[&<>"']/g;
const ENTITIES: Readonly<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function serializeValue(value: MarkupValue): string {
  if (typeof value === 'string') {
    return value.replace(SPECIAL_CHARACTER, (character) => ENTITIES[character] ?? '');
  }
  if (typeof value === 'number') return String(Math.round(value * 1000) / 1000);
  if (value instanceof Markup) return value.toString();
  return value ? value.map(serializeValue).join('') : '';
}

/** The tag of every print template. It escapes strings and rounds numbers to three decimals. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(
    literals.reduce(
      (source, literal, index) => source + serializeValue(values[index - 1]) + literal,
    ),
  );
}
