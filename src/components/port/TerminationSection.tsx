import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTermination } from '../../store/model/lookups';
import type { PortPath } from '../../store/model/paths';
import { FAR_END_FIELDS, type TerminationSide } from '../../store/model/records';
import { getPortSide } from '../../store/queries/portSide';
import { createFarHop, createPortHop, formatFarEndTitle } from '../../store/queries/trace/hops';
import type { PortLink } from '../../store/queries/trace/listPortLinks';
import { useInventoryQuery } from '../../store/state/hooks';
import { getTerminationFormHref } from '../navigation/routes';
import { Caption } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { FarEndRow } from './FarEndRow';
import { FieldGrid } from './FieldGrid';
import { PagedItems } from './PagedItems';
import { PORT_ICONS } from './portIcons';
import { PortSection } from './PortSection';

const CABLE_FIELDS = ['cableId', 'cableType', 'strandPair', 'service', 'comment'] as const;
/** A resolved far end is shown as a row that opens its port, instead of as text fields. */
const RESOLVED_FIELDS = ['device', 'devicePort', ...CABLE_FIELDS] as const;
const ALL_FIELDS = [...FAR_END_FIELDS, ...RESOLVED_FIELDS] as const;

interface InboundLinkProps {
  readonly link: PortLink;
  readonly nearRoomId: string;
}

function InboundLink({ link, nearRoomId }: InboundLinkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Caption>{t('port.recordedAtFarEnd')}</Caption>
      <FarEndRow hop={useInventoryQuery(createFarHop, link)} nearRoomId={nearRoomId} />
      <FieldGrid fields={CABLE_FIELDS} values={link.terminations[0] ?? {}} />
    </>
  );
}

interface TerminationSectionProps {
  readonly path: PortPath;
  readonly side: TerminationSide;
}

function TerminationDetails({ path, side }: TerminationSectionProps): ReactElement {
  const { t } = useTranslation();
  const { room, port } = path;
  const portSide = useInventoryQuery(getPortSide, port.id, side);
  const { termination, resolutionStatus, farPath, inboundLinks } = portSide;
  const isEmpty = inboundLinks.length === 0 && !ALL_FIELDS.some((field) => termination?.[field]);
  return (
    <>
      {isEmpty && <Caption>{t(termination ? 'port.noDetails' : 'port.nothingRecorded')}</Caption>}
      {portSide.hasConflict && (
        <Banner
          tone="warning"
          title={t('audit.rules.conflictingLinks')}
          message={t('port.conflictMessage')}
        />
      )}
      {farPath && <FarEndRow hop={createPortHop(farPath)} nearRoomId={room.id} />}
      <FieldGrid fields={farPath ? RESOLVED_FIELDS : ALL_FIELDS} values={termination ?? {}} />
      {termination && (resolutionStatus === 'unmatched' || resolutionStatus === 'ambiguous') && (
        <Banner
          tone="warning"
          title={t('audit.rules.unresolvedTermination')}
          message={t(`trace.reasons.${resolutionStatus}`, { name: formatFarEndTitle(termination) })}
        />
      )}
      <PagedItems
        items={inboundLinks}
        renderItem={(link) => <InboundLink link={link} nearRoomId={room.id} />}
      />
    </>
  );
}

export function TerminationSection({ path, side }: TerminationSectionProps): ReactElement {
  const { t } = useTranslation();
  const { port } = path;
  const action = useInventoryQuery(getTermination, port.id, side) ? 'edit' : 'add';
  return (
    <PortSection
      icon={PORT_ICONS[side]}
      title={t(`common.terminations.${side}`)}
      action={action}
      actionLabel={t(`port.${action}.${side}`)}
      formHref={getTerminationFormHref(port.id, side)}
    >
      <TerminationDetails path={path} side={side} />
    </PortSection>
  );
}
