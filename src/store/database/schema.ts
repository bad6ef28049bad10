/*
 * The constraints repeat the model's rules. A change set deletes all its old rows before it
 * inserts the new ones and foreign keys are checked at COMMIT, so records can swap unique values.
 */
const VERSION_1 = `
CREATE TABLE buildings (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  nameKey TEXT NOT NULL UNIQUE,
  notes TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE rooms (
  id TEXT PRIMARY KEY,
  buildingId TEXT NOT NULL REFERENCES buildings DEFERRABLE INITIALLY DEFERRED,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  nameKey TEXT NOT NULL,
  notes TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  UNIQUE (buildingId, nameKey)
) STRICT, WITHOUT ROWID;

CREATE TABLE racks (
  id TEXT PRIMARY KEY,
  roomId TEXT NOT NULL REFERENCES rooms DEFERRABLE INITIALLY DEFERRED,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  nameKey TEXT NOT NULL,
  heightRU INTEGER NOT NULL CHECK (heightRU BETWEEN 1 AND 60),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  UNIQUE (roomId, nameKey)
) STRICT, WITHOUT ROWID;

CREATE TABLE panels (
  id TEXT PRIMARY KEY,
  rackId TEXT NOT NULL REFERENCES racks DEFERRABLE INITIALLY DEFERRED,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  nameKey TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('copper', 'fibre')),
  role TEXT NOT NULL CHECK (role IN ('patchPanel', 'equipment')),
  portCount INTEGER NOT NULL CHECK (portCount BETWEEN 0 AND 144),
  ruPosition INTEGER NOT NULL CHECK (ruPosition >= 1),
  ruSize INTEGER NOT NULL CHECK (ruSize >= 1),
  notes TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  UNIQUE (rackId, nameKey),
  CHECK (role = 'equipment' OR (portCount >= 1 AND ruSize <= 10))
) STRICT, WITHOUT ROWID;

CREATE TRIGGER checkPanelPlacement BEFORE INSERT ON panels BEGIN
  SELECT RAISE(ABORT, 'panels.ruPosition and ruSize exceed racks.heightRU') FROM racks
    WHERE id = new.rackId AND new.ruPosition + new.ruSize - 1 > heightRU;
  SELECT RAISE(ABORT, 'panels.ruPosition and ruSize overlap another panel') FROM panels
    WHERE rackId = new.rackId
      AND ruPosition < new.ruPosition + new.ruSize AND new.ruPosition < ruPosition + ruSize;
END;

CREATE TRIGGER checkRackHeight BEFORE INSERT ON racks BEGIN
  SELECT RAISE(ABORT, 'racks.heightRU is below the top of a panel') FROM panels
    WHERE rackId = new.id AND ruPosition + ruSize - 1 > new.heightRU;
END;

CREATE TABLE ports (
  id TEXT PRIMARY KEY CHECK (id = panelId || '_' || number),
  panelId TEXT NOT NULL REFERENCES panels DEFERRABLE INITIALLY DEFERRED,
  number INTEGER NOT NULL CHECK (number BETWEEN 1 AND 144),
  label TEXT CHECK (length(label) BETWEEN 1 AND 60)
) STRICT, WITHOUT ROWID;

CREATE INDEX portsByPanelId ON ports (panelId);

CREATE TABLE terminations (
  id TEXT PRIMARY KEY,
  portId TEXT NOT NULL REFERENCES ports DEFERRABLE INITIALLY DEFERRED,
  side TEXT NOT NULL CHECK (side IN ('source', 'destination')),
  cableId TEXT,
  cableType TEXT,
  strandPair TEXT,
  building TEXT,
  room TEXT,
  rack TEXT,
  panel TEXT,
  port TEXT,
  device TEXT,
  devicePort TEXT,
  service TEXT,
  comment TEXT,
  updatedAt INTEGER NOT NULL,
  UNIQUE (portId, side)
) STRICT, WITHOUT ROWID;

CREATE TABLE patchCables (
  id TEXT PRIMARY KEY,
  fromPortId TEXT NOT NULL,
  toPortId TEXT CHECK (toPortId <> fromPortId),
  externalLabel TEXT,
  status TEXT NOT NULL CHECK (status IN ('installed', 'plannedRemoval', 'planned')),
  cableId TEXT,
  cableType TEXT,
  lengthM REAL CHECK (lengthM BETWEEN 0.1 AND 300),
  colour TEXT,
  service TEXT,
  comment TEXT,
  updatedAt INTEGER NOT NULL,
  CHECK ((toPortId IS NULL) <> (externalLabel IS NULL))
) STRICT, WITHOUT ROWID;

-- One present and one planned cable for each port, whichever end of the cable the port is.
CREATE TABLE cableEnds (
  portId TEXT NOT NULL REFERENCES ports DEFERRABLE INITIALLY DEFERRED,
  isPlanned INTEGER NOT NULL,
  PRIMARY KEY (portId, isPlanned)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER insertCableEnds AFTER INSERT ON patchCables BEGIN
  INSERT INTO cableEnds VALUES (new.fromPortId, new.status = 'planned');
  INSERT INTO cableEnds SELECT new.toPortId, new.status = 'planned' WHERE new.toPortId NOT NULL;
END;

CREATE TRIGGER deleteCableEnds AFTER DELETE ON patchCables BEGIN
  DELETE FROM cableEnds WHERE portId = old.fromPortId AND isPlanned = (old.status = 'planned');
  DELETE FROM cableEnds WHERE portId = old.toPortId AND isPlanned = (old.status = 'planned');
END;

-- JSON values: each key of Settings, and the History under the key 'history'.
CREATE TABLE keyValues (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

-- One TablePatch as JSON in each row. The rows of an entry undo it, or redo it once it is undone.
CREATE TABLE historyPatches (
  id INTEGER PRIMARY KEY,
  entryId INTEGER NOT NULL,
  patch TEXT NOT NULL
) STRICT;

CREATE INDEX historyPatchesByEntryId ON historyPatches (entryId);
`;

/**
 * The script at index N upgrades `PRAGMA user_version` N to N + 1. A released script never
 * changes. A script that changes a record's shape must convert or clear the undo history.
 */
export const MIGRATIONS: readonly string[] = [VERSION_1];
