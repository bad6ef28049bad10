import type { SceneFont } from '../../canvas/scene/glyphWidths';
import { measureText } from '../../canvas/scene/textMetrics';

/** Documents use the system font, which can be this much wider than the measured one. */
export const FONT_WIDTH_TOLERANCE = 1.06;

/** A line can break after a space or a hyphen, and around each CJK character. */
const UNBREAKABLE_RUN = /[^ \-\u3000-\u9fff]+-? *|[^] */gu;

function wrapParagraph(paragraph: string, font: SceneFont, maxWidthEm: number): string[] {
  const fitsLine = (text: string): boolean => measureText(text.trimEnd(), font) <= maxWidthEm;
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
  const safeWidthEm = maxWidthEm / FONT_WIDTH_TOLERANCE;
  // No character is wider than one em, so most text needs no measuring.
  const fitsLine = text.length <= safeWidthEm || measureText(text, font) <= safeWidthEm;
  if (fitsLine && !text.includes('\n')) return [text];
  return text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, font, safeWidthEm));
}
