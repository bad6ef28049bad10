import { type ReactElement, type ReactNode, useState } from 'react';
import { listPathRecords } from '../../store/model/paths';
import { HIERARCHY_TABLES, type HierarchyTable, ROOT_ID } from '../../store/model/records';
import { skipSingleChoices } from '../../store/queries/pickerChoices';
import { useInventoryQuery, useInventoryStore } from '../../store/state/hooks';
import { Card } from '../ui/Card';
import { LocationChoices } from './LocationChoices';
import { PathBar } from './PathBar';

interface LocationPickerProps {
  /** The level to pick. */
  readonly table: HierarchyTable;
  readonly value: string | undefined;
  /** Receives undefined while the user has chosen only part of a path. */
  readonly onChange: (recordId: string | undefined) => void;
  /** The building, room or rack whose contents are listed until there is a `value`. */
  readonly initialParentId?: string;
  /** Shown below a complete path. */
  readonly children?: ReactNode;
}

/** Picks a record by its path, inside a form. Tapping a level lists the alternatives to it. */
export function LocationPicker({
  table,
  value,
  onChange,
  initialParentId = ROOT_ID,
  children,
}: LocationPickerProps): ReactElement {
  const store = useInventoryStore();
  const depth = HIERARCHY_TABLES.indexOf(table) + 1;
  const [ancestorId, setAncestorId] = useState(() =>
    skipSingleChoices(store.inventory, initialParentId, depth - 1),
  );
  const [expandedLevel, setExpandedLevel] = useState<number>();
  const path = useInventoryQuery(listPathRecords, value || ancestorId);
  const level = expandedLevel ?? path.length;
  const listedTable = level < depth ? HIERARCHY_TABLES[level] : undefined;
  const parentId = path[level - 1]?.id ?? ROOT_ID;

  function selectRecord(recordId: string): void {
    const reachedId = skipSingleChoices(store.inventory, recordId, depth);
    const newValue = store.inventory[table].get(reachedId)?.id;
    setExpandedLevel(undefined);
    if (!newValue) setAncestorId(reachedId);
    if (newValue !== value) onChange(newValue);
  }

  return (
    <Card isUnpadded>
      <PathBar
        path={path}
        listedLevel={listedTable && level}
        onToggleLevel={(toggledLevel) =>
          setExpandedLevel(toggledLevel === expandedLevel ? undefined : toggledLevel)
        }
      />
      {listedTable ? (
        <LocationChoices
          key={parentId}
          table={listedTable}
          parentId={parentId}
          selectedId={path[level]?.id}
          onSelect={selectRecord}
        />
      ) : (
        children
      )}
    </Card>
  );
}
