import { measureText, type SceneFont } from '../../canvas/scene/textMetrics';

/** Documents use the system font, which can be this much wider than the measured one. */
export const FONT_WIDTH_TOLERANCE = 1.06;

/** A line can break after a space or a hyphen, and around each CJK character. */
const UNBREAKABLE_RUN = /[^ \-\u3000-\u9fff]+-? *|[^] */gu;

function wrapParagraph(paragraph: string, font: SceneFont, maxWidthEm: number): string[] {
  const fitsLine = (text: string): boolean => measureText(text.trimEnd(), font) <= maxWidthEm;
  if (fitsLine(paragraph)) return [paragraph];
  const runs = paragraph.match(UNBREAKABLE_RUN) ?? [];
  const lines: string[] = [];
  let line = '';
  function appendText(text: string): void {
    if (line && !fitsLine(line + text)) {
      lines.push(line.trimEnd());
      line = '';
    }
    const characters = fitsLine(text) ? [] : Array.from(text);
    if (characters.length > 1) characters.forEach(appendText);
    else line += text;
  }
  runs.forEach(appendText);
  return [...lines, line.trimEnd()];
}

/** Breaks `text` into lines of at most `maxWidthEm`, and inside a word only if it fills a line. */
export function wrapText(text: string, font: SceneFont, maxWidthEm: number): string[] {
  return text
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, font, maxWidthEm / FONT_WIDTH_TOLERANCE));
}
