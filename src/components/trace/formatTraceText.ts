import type { TFunction } from 'i18next';
import { formatHopName } from '../../store/queries/trace/hops';
import { formatList, joinDetails } from '../i18n/formatters';
import type { LinkDescription } from './describeLink';
import type { PathEndDescription } from './describePathEnd';
import type { HopDescription, TraceDescription } from './describeTrace';

function formatLinkLine({ name, cableId, attributes, details }: LinkDescription): string {
  return `↓ ${joinDetails(cableId ? `${name} ${cableId}` : name, attributes, details)}`;
}

function listHopLines(t: TFunction, { detailLines, otherHops, link }: HopDescription): string[] {
  const otherNames = formatList(t, otherHops.map(formatHopName));
  return [
    ...detailLines,
    otherNames && joinDetails(t('trace.alsoConnected'), otherNames),
    link && formatLinkLine(link),
  ].flatMap((line) => (line ? `   ${line}` : []));
}

function listEndLines(t: TFunction, end: PathEndDescription | undefined): string[] {
  return end ? [joinDetails(t('trace.pathEnds'), ...end.reasonLines)] : [];
}

/** Formats a trace as plain text for a message or a ticket. */
export function formatTraceText(t: TFunction, trace: TraceDescription): string {
  return [
    joinDetails(t('trace.title'), trace.summary),
    '',
    ...listEndLines(t, trace.firstEnd),
    ...trace.hops.flatMap((description, index) => [
      joinDetails(
        `${index + 1}. ${description.hop.title}`,
        index === trace.startIndex && t('trace.start'),
      ),
      ...listHopLines(t, description),
    ]),
    ...listEndLines(t, trace.lastEnd),
  ].join('\n');
}
