import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import MoveRight from 'lucide-react-native/icons/move-right';
import Unplug from 'lucide-react-native/icons/unplug';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { cancelWorkItem, completeWorkItem, planRemoval } from '../../store/commands/workItems';
import type { Inventory } from '../../store/model/inventory';
import { getPlannedCable } from '../../store/model/lookups';
import { formatPortTitle, getPortPath } from '../../store/model/paths';
import { getFarPortId, type PatchCable } from '../../store/model/records';
import { useInventoryQuery, useInventoryStore } from '../../store/state/hooks';
import { submitCommand } from '../changes/changeFeedback';
import { createLinkItem } from '../navigation/createLinkItem';
import { getPatchFormHref, getSwapFormHref } from '../navigation/routes';
import type { MenuItem } from '../ui/Menu';

function getReservedPortTitle(inventory: Inventory, portId?: string): string | undefined {
  const path = getPortPath(inventory, portId);
  return path && getPlannedCable(inventory, path.port.id) && formatPortTitle(path);
}

/** Returns why no further plan can use `portId`, if a planned cable reserves it. */
function useReservationMessage(portId: string | undefined): string | undefined {
  const { t } = useTranslation();
  const portTitle = useInventoryQuery(getReservedPortTitle, portId);
  return portTitle && t('validation.portAlreadyReserved', { portTitle });
}

/** Returns the planning actions for `cable` as seen from `portId`, or for a port without one. */
export function usePlanningMenuItems(portId: string, cable: PatchCable | undefined): MenuItem[] {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const disabledReason = useReservationMessage(portId);
  const farEndReason = useReservationMessage(cable && getFarPortId(cable, portId));

  if (!cable) {
    const href = getPatchFormHref({ portId, intent: 'plan' });
    return [
      createLinkItem({ label: t('work.planCable'), icon: CalendarPlus, href, disabledReason }),
    ];
  }
  if (cable.status !== 'installed') {
    return [
      {
        label: t(`work.complete.${cable.status}`),
        icon: Check,
        onSelect: () => submitCommand(store, (builder) => completeWorkItem(builder, cable.id)),
      },
      {
        label: t(`work.cancel.${cable.status}`),
        icon: X,
        isDestructive: cable.status === 'planned',
        onSelect: () => submitCommand(store, (builder) => cancelWorkItem(builder, cable.id)),
      },
    ];
  }
  return [
    createLinkItem({
      label: t('work.planMove'),
      icon: MoveRight,
      href: getPatchFormHref({ portId, patchCableId: cable.id, intent: 'planMove' }),
      disabledReason,
    }),
    createLinkItem({
      label: t('work.planSwap'),
      icon: ArrowLeftRight,
      href: getSwapFormHref(portId),
      disabledReason: disabledReason ?? farEndReason,
    }),
    {
      label: t('work.planRemoval'),
      icon: Unplug,
      onSelect: () => submitCommand(store, (builder) => planRemoval(builder, portId)),
    },
  ];
}
