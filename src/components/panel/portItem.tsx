import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import type { Room } from '../../store/model/records';
import type { PortSummary } from '../../store/queries/portSummaries';
import { formatColour } from '../i18n/formatters';
import { PORT_ICON_SIZE, PORT_ICONS } from '../port/portIcons';
import { Icon } from '../ui/Icon';

export interface PortItemProps extends PortSummary {
  readonly room: Room;
  /** From the list, since each `useTranslation` call copies the i18next instance. */
  readonly t: TFunction;
}

/** States in words what the icons and the colour of a port show. */
export function formatPortAccessibilityLabel(t: TFunction, summary: PortSummary): string {
  const { port, caption, presentCable } = summary;
  return [
    t('common.portNumber', { number: port.number }),
    caption,
    summary.hasSource && t('common.terminations.source'),
    summary.hasDestination && t('common.terminations.destination'),
    t(presentCable ? 'common.patchCable' : 'panel.free'),
    presentCable?.colour && formatColour(t, presentCable.colour),
    presentCable?.status === 'plannedRemoval' && t('common.patchStatuses.plannedRemoval'),
    summary.isReserved && t('panel.reserved'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function PendingWorkIcons({ presentCable, isReserved }: PortSummary): ReactElement {
  return (
    <>
      {presentCable?.status === 'plannedRemoval' && (
        <Icon icon={PORT_ICONS.plannedRemoval} size={PORT_ICON_SIZE} color="warning" />
      )}
      {isReserved && <Icon icon={PORT_ICONS.reserved} size={PORT_ICON_SIZE} color="warning" />}
    </>
  );
}
