import { getPortEntry, listEntryTerminations, type PortEntry, type PortIndex } from './portIndex';
import { parseTerminationId, type Port, type Termination } from './records';

export interface RecordTable<Stored> {
  get(id: string): Stored | undefined;
  listValues(): Stored[];
}

export interface PortTables {
  readonly ports: RecordTable<Port>;
  readonly terminations: RecordTable<Termination>;
}

/** Presents the port entries as tables, for code that treats all records alike. */
export function createPortTables(index: PortIndex): PortTables {
  const listEntries = (): PortEntry[] => index.portEntriesByPanelId.listValues().flat();
  return {
    ports: {
      get: (id) => getPortEntry(index, id)?.port,
      listValues: () => listEntries().map(({ port }) => port),
    },
    terminations: {
      get: (id) => {
        const { portId, side } = parseTerminationId(id);
        return getPortEntry(index, portId)?.[side];
      },
      listValues: () => listEntries().flatMap(listEntryTerminations),
    },
  };
}
