import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { HierarchyRecord, HierarchyTable } from '../../store/model/records';
import { useInventoryStore } from '../../store/state/hooks';
import { confirmAndDelete } from '../changes/confirmAndDelete';
import { createLinkItem } from '../navigation/createLinkItem';
import { getEditorHref, getPrintHref, getRelocationHref } from '../navigation/routes';
import type { MenuItem } from '../ui/Menu';

/** Returns the actions on a building, room, rack or panel, for its row or its own screen. */
export function useRecordMenuItems(
  table: HierarchyTable,
  record: HierarchyRecord,
  onDeleted?: () => void,
): MenuItem[] {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const { id } = record;
  const isMovable = table === 'racks' || table === 'panels';
  const links = [
    { label: t(`sites.${table}.edit`), icon: Pencil, href: getEditorHref(table, { id }) },
    isMovable && {
      label: t(`sites.${table}.move`),
      icon: Move,
      href: getRelocationHref('move', id),
    },
    isMovable && {
      label: t(`sites.${table}.duplicate`),
      icon: Copy,
      href: getRelocationHref('duplicate', id),
    },
    table !== 'panels' && {
      label: t('sites.printReport'),
      icon: FileText,
      href: getPrintHref('report', id),
    },
    { label: t('sites.printLabels'), icon: Tags, href: getPrintHref('labels', id) },
  ];
  return [
    ...links.filter((link) => link !== false).map(createLinkItem),
    {
      label: t(`sites.${table}.delete`),
      icon: Trash,
      isDestructive: true,
      onSelect: async () => (await confirmAndDelete(store, table, record)) && onDeleted?.(),
    },
  ];
}
