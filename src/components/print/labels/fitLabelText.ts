import { measureText, truncateText } from '../../canvas/scene/textMetrics';
import { FONT_WIDTH_TOLERANCE, wrapText } from '../document/wrapText';

// All lengths are in millimetres.

export const LINE_HEIGHT_RATIO = 1.15;
const MIN_FONT_SIZE = 1.5;
const MAX_FONT_SIZE = 3.2;
/** Text that fits one line at this size is not wrapped, so that identifiers stay whole. */
const MIN_SINGLE_LINE_FONT_SIZE = 2.2;
const FONT_SIZE_STEP = 0.1;

interface FittedText {
  readonly lines: readonly string[];
  readonly fontSize: number;
}

/** Shrinks and wraps `text` to fit a box, and cuts it with an ellipsis at the smallest size. */
export function fitLabelText(text: string, width: number, height: number): FittedText {
  const line = text.replace(/\s/g, ' ');
  const safeWidth = width / FONT_WIDTH_TOLERANCE;
  const maxFontSize = Math.min(MAX_FONT_SIZE, height / LINE_HEIGHT_RATIO);
  const singleLineSize = Math.min(maxFontSize, safeWidth / measureText(line, 'semibold'));
  if (singleLineSize >= MIN_SINGLE_LINE_FONT_SIZE)
    return { lines: [line], fontSize: singleLineSize };

  const longestWordWidth = Math.max(
    ...line.split(/[ -]/).map((word) => measureText(`${word}-`, 'semibold')),
  );
  const wholeWordSize = Math.min(maxFontSize, safeWidth / longestWordWidth);
  let fontSize = wholeWordSize >= MIN_FONT_SIZE ? wholeWordSize : maxFontSize;
  for (; ; fontSize = Math.max(MIN_FONT_SIZE, fontSize - FONT_SIZE_STEP)) {
    const lines = wrapText(line, 'semibold', width / fontSize);
    const maxLineCount = Math.max(1, Math.floor(height / (fontSize * LINE_HEIGHT_RATIO)));
    if (lines.length <= maxLineCount) return { lines, fontSize };
    if (fontSize === MIN_FONT_SIZE) {
      const rest = lines.splice(maxLineCount - 1).join(' ');
      return { lines: [...lines, truncateText(rest, 'semibold', safeWidth / fontSize)], fontSize };
    }
  }
}
