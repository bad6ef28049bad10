import type { Point, Rect } from '../geometry/rect';
import type { SceneFont, Typeface } from './glyphWidths';
import {
  BASELINE_OFFSET_EM,
  canPositionGlyphs,
  measureCharacter,
  measureText,
} from './textMetrics';

/** From back to front. All text is in front of all paths. */
const LAYERS = ['frame', 'opening', 'divider', 'faceplate', 'port', 'marker', 'selection'] as const;

export interface PathStyle {
  /** Shapes whose styles have the same key become one path. */
  readonly key: string;
  readonly layer: (typeof LAYERS)[number];
  readonly fill?: string;
  readonly stroke?: string;
  /** In points, like `dashLength`. */
  readonly strokeWidth?: number;
  readonly dashLength?: number;
}

export interface TextStyle {
  readonly font: SceneFont;
  /** In points. */
  readonly fontSize: number;
  readonly fill: string;
}

export interface ScenePath extends PathStyle {
  readonly pathData: string;
}

export interface SceneText extends TextStyle {
  readonly key: string;
  readonly text: string;
  /** One coordinate, or a list with one for each glyph. */
  readonly x: string;
  readonly y: string;
  readonly isCentred?: boolean;
}

export interface SceneElements {
  readonly paths: readonly ScenePath[];
  readonly texts: readonly SceneText[];
}

interface GlyphRun {
  readonly style: TextStyle;
  readonly words: string[];
  readonly xValues: number[];
  readonly yValues: number[];
}

const MIN_VISIBLE_RADIUS = 1;

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns the relative commands that outline a rectangle, from the end of its top left corner. */
function formatOutline(width: number, height: number, radius: number): string {
  const sideX = roundCoordinate(width - 2 * radius);
  const sideY = roundCoordinate(height - 2 * radius);
  if (radius === 0) return `h${sideX}v${sideY}h${-sideX}z`;
  return (
    `h${sideX}q${radius} 0 ${radius} ${radius}v${sideY}q0 ${radius} ${-radius} ${radius}` +
    `h${-sideX}q${-radius} 0 ${-radius} ${-radius}v${-sideY}q0 ${-radius} ${radius} ${-radius}z`
  );
}

/**
 * Collects shapes in room units and merges them into few SVG elements in points. The coordinates
 * are relative to `origin` and not to the view, so a pan leaves most elements unchanged.
 */
export class SceneBuilder {
  private readonly paths = new Map<string, { style: PathStyle; segments: string[] }>();
  private readonly glyphRuns = new Map<string, GlyphRun>();
  private readonly texts: SceneText[] = [];
  /** Consecutive rectangles usually have one size. */
  private lastOutline = { width: 0, height: 0, radius: 0, commands: '' };

  constructor(
    private readonly origin: Point,
    private readonly scale: number,
    private readonly typeface: Typeface,
  ) {}

  toScenePoint({ x, y }: Point): Point {
    return {
      x: roundCoordinate((x - this.origin.x) * this.scale),
      y: roundCoordinate((y - this.origin.y) * this.scale),
    };
  }

  addRect(style: PathStyle, { x, y, width, height }: Rect, cornerRadius: number = 0): void {
    const { scale, lastOutline } = this;
    const radius = cornerRadius * scale < MIN_VISIBLE_RADIUS ? 0 : cornerRadius;
    if (
      lastOutline.width !== width ||
      lastOutline.height !== height ||
      lastOutline.radius !== radius
    ) {
      const commands = formatOutline(
        width * scale,
        height * scale,
        roundCoordinate(radius * scale),
      );
      this.lastOutline = { width, height, radius, commands };
    }
    this.addSegment(
      style,
      `M${this.formatPoint({ x: x + radius, y })}${this.lastOutline.commands}`,
    );
  }

  /** Adds a cubic Bézier curve. */
  addCurve(style: PathStyle, start: Point, ...points: [Point, Point, Point]): void {
    const coordinates = points.map((point) => this.formatPoint(point));
    this.addSegment(style, `M${this.formatPoint(start)}C${coordinates.join(' ')}`);
  }

  /** Adds `text` vertically centred on `anchor`, starting there unless `isCentred`. */
  addText(key: string, style: TextStyle, text: string, anchor: Point, isCentred?: boolean): void {
    if (!text) return;
    const { x, y } = this.getBaselinePoint(style, anchor);
    this.texts.push({ ...style, key, text, x: String(x), y: String(y), isCentred });
  }

  /** Adds `word` centred on `centre`. Words with one `runKey` share one element and one style. */
  addWord(runKey: string, style: TextStyle, word: string, centre: Point): void {
    if (!word || !canPositionGlyphs(word, style.font, this.typeface)) {
      return this.addText(`${runKey}:${centre.x}`, style, word, centre, true);
    }
    const run = this.glyphRuns.get(runKey) ?? { style, words: [], xValues: [], yValues: [] };
    this.glyphRuns.set(runKey, run);
    const { x, y } = this.getBaselinePoint(style, centre);
    let glyphX = x - (measureText(word, style.font, this.typeface) * style.fontSize) / 2;
    // The space after each word prevents a ligature with the next one, and takes a coordinate.
    for (const character of `${word} `) {
      run.xValues.push(roundCoordinate(glyphX));
      run.yValues.push(y);
      glyphX += measureCharacter(character, style.font, this.typeface) * style.fontSize;
    }
    run.words.push(word);
  }

  buildElements(): SceneElements {
    const paths = Array.from(this.paths.values(), ({ style, segments }) => ({
      ...style,
      pathData: segments.join(''),
    }));
    const runTexts = Array.from(this.glyphRuns, ([key, { style, words, xValues, yValues }]) => ({
      ...style,
      key,
      text: words.join(' '),
      x: xValues.slice(0, -1).join(' '),
      y: yValues.slice(0, yValues.every((y) => y === yValues[0]) ? 1 : -1).join(' '),
    }));
    return {
      paths: LAYERS.flatMap((layer) => paths.filter((path) => path.layer === layer)),
      texts: [...this.texts, ...runTexts],
    };
  }

  private getBaselinePoint({ fontSize }: TextStyle, { x, y }: Point): Point {
    return this.toScenePoint({ x, y: y + (fontSize * BASELINE_OFFSET_EM) / this.scale });
  }

  private formatPoint(point: Point): string {
    const { x, y } = this.toScenePoint(point);
    return `${x} ${y}`;
  }

  private addSegment(style: PathStyle, segment: string): void {
    const path = this.paths.get(style.key);
    if (path) path.segments.push(segment);
    else this.paths.set(style.key, { style, segments: [segment] });
  }
}
