import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { RowGroup } from './Card';
import { type DialogText, showDialog } from './Dialog';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';
import type { ColorName } from './palette';

export interface MenuItem {
  readonly label: string;
  readonly icon: IconComponent;
  readonly onSelect: () => unknown;
  readonly isDestructive?: boolean;
  /** When set, the item is disabled and shows this text. */
  readonly disabledReason?: string;
}

function MenuRow({ label, icon, onSelect, isDestructive, disabledReason }: MenuItem): ReactElement {
  const color = isDestructive ? 'error' : undefined;
  return (
    <ListRow
      title={label}
      titleFont="regular"
      titleColor={disabledReason ? 'secondaryText' : color}
      subtitle={disabledReason}
      disabled={!!disabledReason}
      leading={<Icon icon={icon} color={color} />}
      onPress={onSelect}
    />
  );
}

export async function showMenu(text: DialogText, items: readonly MenuItem[]): Promise<void> {
  const selectedItem = await showDialog<MenuItem>(text, (closeDialog) => (
    <RowGroup>
      {items.map((item) => (
        <MenuRow key={item.label} {...item} onSelect={() => closeDialog(item)} />
      ))}
    </RowGroup>
  ));
  await selectedItem?.onSelect();
}

interface MenuButtonProps {
  /** The name of the screen or record that the items act on. */
  readonly title: string;
  readonly items: readonly MenuItem[];
  readonly color?: ColorName;
}

export function MenuButton({ title, items, color }: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={EllipsisVertical}
      color={color}
      label={t('common.menuFor', { name: title })}
      onPress={() => showMenu({ title }, items)}
    />
  );
}
