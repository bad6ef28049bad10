import type { Inventory } from '../model/inventory';

export function countChildren(inventory: Inventory, parentId: string): number {
  return inventory.childIdsByParentId.get(parentId)?.size ?? 0;
}

export function countGrandchildren(inventory: Inventory, parentId: string): number {
  const childIds = Array.from(inventory.childIdsByParentId.get(parentId) ?? []);
  return childIds.reduce((sum, childId) => sum + countChildren(inventory, childId), 0);
}
