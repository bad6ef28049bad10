import type { TFunction } from 'i18next';
import type { PaperSize } from '../../../store/model/printOptions';
import type { LengthUnit } from '../../../store/model/settings';
import { formatDateTime } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { THEME_COLORS } from '../../ui/palette';
import { markup, type Markup, type MarkupValue } from './markup';
import { getPageLayout, type Orientation, type PageLayout } from './pageLayout';

export interface PrintOptions {
  readonly language: string;
  readonly paperSize: PaperSize;
  readonly lengthUnit: LengthUnit;
  /** The date in the headers, in milliseconds since the Unix epoch. */
  readonly createdAt: number;
}

export interface PrintContext extends PrintOptions {
  readonly t: TFunction;
  readonly page: PageLayout;
}

export interface PrintDocument {
  readonly title: string;
  readonly html: string;
  readonly page: PageLayout;
}

export const PRINT_COLORS = THEME_COLORS.light;

/** A document repeats a few lengths, colours and reasons in thousands of rows. */
function memoizeTranslations(t: TFunction): TFunction {
  const textsByCall = new Map<string, unknown>();
  return ((...parameters: Parameters<TFunction>) => {
    const callKey = JSON.stringify(parameters);
    if (!textsByCall.has(callKey)) textsByCall.set(callKey, t(...parameters));
    return textsByCall.get(callKey);
  }) as TFunction;
}

export function createPrintContext(options: PrintOptions, orientation: Orientation): PrintContext {
  const page = getPageLayout(options.paperSize, orientation);
  return { ...options, t: memoizeTranslations(i18n.getFixedT(options.language)), page };
}

/**
 * WebKit scales a page so that the body fills the printable width, so the fixed body width gives
 * true size on iOS. There the margins come from expo-print, and `@page` margins would count twice.
 */
function renderPageStyles({ width, height, margin, contentWidthMm }: PageLayout): Markup {
  return markup`
@page {
  size: ${width}pt ${height}pt;
  margin: ${margin}pt;
  @bottom-right {
    content: counter(page) " / " counter(pages);
    padding-top: 2mm;
    vertical-align: top;
    font: 7pt Helvetica, Arial, sans-serif;
    color: ${PRINT_COLORS.secondaryText};
  }
}
@supports (-webkit-touch-callout: none) { @page { margin: 0; } }
:root { color-scheme: only light; background: ${PRINT_COLORS.surface}; }
* { box-sizing: border-box; margin: 0; }
body {
  width: ${contentWidthMm}mm;
  font: 8pt/1.3 Helvetica, Arial, sans-serif;
  font-variant-ligatures: none;
  color: ${PRINT_COLORS.text};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
section + section { break-before: page; }
header {
  display: flex;
  justify-content: space-between;
  gap: 8mm;
  margin-bottom: 4mm;
  padding-bottom: 2mm;
  border-bottom: 2px solid ${PRINT_COLORS.accent};
}
h1 { font-size: 16pt; line-height: 1.2; }
small { font-size: inherit; font-weight: normal; color: ${PRINT_COLORS.secondaryText}; }
svg { display: block; }
h1, h2, td, text { white-space: pre-wrap; }
.imprint { flex: none; text-align: right; }`;
}

export function renderHeader(
  { t, createdAt }: PrintContext,
  title: string,
  ...details: string[]
): Markup {
  const lines = details.map((detail) => markup`<p><small>${detail}</small></p>`);
  return markup`
<header><div><h1>${title}</h1>${lines}</div>
<p class="imprint"><strong>${t('common.appName')}</strong><br><small>${formatDateTime(t, createdAt)}</small></p></header>`;
}

/** Returns a complete document whose content security policy forbids every request. */
export function renderDocument(
  { language, page }: PrintContext,
  title: string,
  styles: MarkupValue,
  body: MarkupValue,
): PrintDocument {
  const html = markup`<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${renderPageStyles(page)}${styles}
</style>
</head>
<body>${body}
</body>
</html>
`;
  return { title, html: html.toString(), page };
}
