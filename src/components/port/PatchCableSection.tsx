import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlannedCable, getPresentCable } from '../../store/model/lookups';
import { getPortPath, type PortPath } from '../../store/model/paths';
import { getFarPortId, type PatchCable } from '../../store/model/records';
import { createPortHop } from '../../store/queries/trace/hops';
import { useInventoryQuery, useInventoryState } from '../../store/state/hooks';
import { formatLength } from '../i18n/formatters';
import { getPatchFormHref } from '../navigation/routes';
import { Caption } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button, ButtonRow } from '../ui/Button';
import { Row } from '../ui/Stacks';
import { usePlanningMenuItems } from '../work/usePlanningMenuItems';
import { FarEndRow } from './FarEndRow';
import { FieldGrid } from './FieldGrid';
import { PORT_ICONS } from './portIcons';
import { PortSection } from './PortSection';

const PATCH_FIELDS = [
  'externalLabel',
  'cableId',
  'cableType',
  'lengthM',
  'colour',
  'service',
  'comment',
] as const;

interface CableProps {
  readonly path: PortPath;
  readonly cable: PatchCable;
}

/** Completes or cancels the pending work on `cable`. */
function PendingWorkButtons({ path, cable }: CableProps): ReactElement {
  // A menu has its main action first, and a row of buttons has it last.
  const actions = usePlanningMenuItems(path.port.id, cable).reverse();
  return (
    <ButtonRow>
      {actions.map(({ label, isDestructive, onSelect }) => (
        <Button
          key={label}
          label={label}
          variant={isDestructive ? 'destructiveSecondary' : 'secondary'}
          onPress={onSelect}
        />
      ))}
    </ButtonRow>
  );
}

function CableDetails({ path, cable }: CableProps): ReactElement {
  const { t } = useTranslation();
  const lengthUnit = useInventoryState(({ settings }) => settings.lengthUnit);
  const farPath = useInventoryQuery(getPortPath, getFarPortId(cable, path.port.id));
  const isPending = cable.status !== 'installed';
  const values = {
    ...cable,
    lengthM: cable.lengthM ? formatLength(t, cable.lengthM, lengthUnit) : undefined,
  };
  return (
    <>
      {isPending && (
        <Row>
          <Badge tone="warning" label={t(`common.patchStatuses.${cable.status}`)} />
        </Row>
      )}
      {farPath && <FarEndRow hop={createPortHop(farPath)} nearRoomId={path.room.id} />}
      <FieldGrid fields={PATCH_FIELDS} values={values} />
      {isPending && <PendingWorkButtons path={path} cable={cable} />}
    </>
  );
}

/** Shows the cable that is physically plugged into the port, if there is one. */
export function PatchCableSection({ path }: Pick<CableProps, 'path'>): ReactElement {
  const { t } = useTranslation();
  const cable = useInventoryQuery(getPresentCable, path.port.id);
  const action = cable ? 'edit' : 'add';
  return (
    <PortSection
      icon={PORT_ICONS.patch}
      title={t('common.patchCable')}
      action={action}
      actionLabel={t(`port.${action}.patchCable`)}
      formHref={getPatchFormHref({ portId: path.port.id, patchCableId: cable?.id })}
    >
      {cable ? (
        <CableDetails path={path} cable={cable} />
      ) : (
        <Caption>{t('port.nothingPluggedIn')}</Caption>
      )}
    </PortSection>
  );
}

/** Renders nothing unless a planned cable reserves the port. */
export function PlannedCableSection({ path }: Pick<CableProps, 'path'>): ReactElement | null {
  const { t } = useTranslation();
  const cable = useInventoryQuery(getPlannedCable, path.port.id);
  if (!cable) return null;
  return (
    <PortSection
      icon={PORT_ICONS.reserved}
      title={t('panel.reserved')}
      action="edit"
      actionLabel={t('port.edit.plannedCable')}
      formHref={getPatchFormHref({ portId: path.port.id, patchCableId: cable.id })}
    >
      <CableDetails path={path} cable={cable} />
    </PortSection>
  );
}
