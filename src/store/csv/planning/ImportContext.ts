import type { ChangeSetBuilder } from '../../model/ChangeSetBuilder';
import type { PathResolver } from './PathResolver';
import type { RecordWriter } from './RecordWriter';
import type { RowReader } from './RowReader';

/** The state that the steps of one `planImport` share. */
export interface ImportContext {
  readonly builder: ChangeSetBuilder;
  readonly reader: RowReader;
  readonly paths: PathResolver;
  readonly writer: RecordWriter;
  /** The file's labels that are not applied because the stored panel is newer. */
  readonly ignoredLabelsByPortId: Map<string, string | undefined>;
}
