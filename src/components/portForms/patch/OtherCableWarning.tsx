import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlannedCable, getPresentCable } from '../../../store/model/lookups';
import { listCablePortIds } from '../../../store/model/records';
import { useInventoryQuery } from '../../../store/state/hooks';
import { Banner } from '../../ui/Banner';
import { usePortName } from '../usePortName';
import type { PatchTarget } from './patchFormValues';

interface OtherCableWarningProps {
  readonly target: PatchTarget;
  readonly portId: string;
}

/** Warns that the chosen port belongs to another cable, present or planned. */
export function OtherCableWarning({ target, portId }: OtherCableWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const portName = usePortName(portId);
  const presentCable = useInventoryQuery(getPresentCable, portId);
  const plannedCable = useInventoryQuery(getPlannedCable, portId);
  if (target.intent === 'planMove' && presentCable) {
    return <Banner tone="warning" title={t('portForms.patch.displacesCable', { portName })} />;
  }
  if (
    presentCable ||
    !plannedCable ||
    listCablePortIds(plannedCable).includes(target.path.port.id)
  ) {
    return null;
  }
  return (
    <Banner tone="warning" title={t('validation.portAlreadyReserved', { portTitle: portName })} />
  );
}
