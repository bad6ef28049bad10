import { normalizeName } from '../../model/names';
import { END_SIDES, FIELDS_BY_SIDE, type ScheduleField } from '../mapping/scheduleFields';
import type { RowCells } from './readRowCells';
import type { RowValues, ScheduleRequest } from './scheduleRequest';

const DITTO_MARK = /^(?:["”〃↑]|''|-"-|同上|ditto|idem|dito)$/i;

interface FillRule {
  readonly field: ScheduleField;
  /** The cell is filled only in a row that has this port. */
  readonly portField: ScheduleField;
  /** The fields whose remembered values end when this field's value changes. */
  readonly dependentFields: readonly ScheduleField[];
}

/** Whether the column writes a value again in the next row, so that an empty cell means "none". */
function repeatsValues({ table, mapping }: ScheduleRequest, field: ScheduleField): boolean {
  const cellIndex = table.columns[mapping.fields.indexOf(field)]?.cellIndex ?? -1;
  return table.rows.some(
    ({ cells }, index) =>
      !!cells[cellIndex]?.trim() && cells[cellIndex] === table.rows[index - 1]?.cells[cellIndex],
  );
}

function listFillRules(request: ScheduleRequest): FillRule[] {
  const mappedFields = request.mapping.fields;
  return END_SIDES.flatMap((side) => {
    const fields = FIELDS_BY_SIDE[side];
    const { building, room, rack, panel, panelOrDevice, ruPosition, port } = fields;
    const switchFields = [
      fields.switchRack,
      fields.switch,
      fields.switchRuPosition,
      fields.switchModule,
    ];
    const panelFields = [building, room, rack, panel, panelOrDevice, ruPosition, fields.module];
    const rules = [
      ...panelFields.map((field, index) => ({
        field,
        portField: port,
        dependentFields: panelFields
          .slice(index + 1)
          .concat(index <= panelFields.indexOf(rack) ? switchFields : []),
      })),
      ...switchFields.map((field, index) => ({
        field,
        portField: fields.switchPort,
        dependentFields: switchFields.slice(index + 1),
      })),
    ].filter(({ field }) => mappedFields.includes(field));
    // An exported cable list leaves out the rack of an unracked device, and the device of a circuit.
    return mappedFields.includes(panelOrDevice)
      ? rules.filter(({ field }) => !repeatsValues(request, field))
      : rules;
  });
}

/** Fills location, panel and switch cells that are left empty below their first row. */
export class FillDownState {
  private readonly previousValues: RowValues = {};
  /** The fields of `previousValues` that are struck through for the rows below as well. */
  private readonly struckFields = new Set<ScheduleField>();
  private readonly rules: readonly FillRule[];

  constructor(request: ScheduleRequest) {
    this.rules = listFillRules(request);
  }

  setValue(field: ScheduleField, value: string): void {
    const rule = this.rules.find((other) => other.field === field);
    if (rule) this.rememberValue(rule, value);
    this.struckFields.delete(field);
  }

  fillCells({ values, struckFields }: RowCells): void {
    for (const rule of this.rules) {
      const value = values[rule.field];
      if (value === undefined || DITTO_MARK.test(value)) {
        values[rule.field] = values[rule.portField] ? this.previousValues[rule.field] : '';
        if (values[rule.field] && this.struckFields.has(rule.field)) struckFields.push(rule.field);
      } else if (value !== '') {
        this.rememberValue(rule, value);
        // A name that is struck through together with its port cancels only its own row.
        if (struckFields.includes(rule.field) && !struckFields.includes(rule.portField)) {
          this.struckFields.add(rule.field);
        } else {
          this.struckFields.delete(rule.field);
        }
      }
    }
  }

  private rememberValue({ field, dependentFields }: FillRule, value: string): void {
    const previousValue = this.previousValues[field];
    if (value === previousValue) return;
    this.previousValues[field] = value;
    if (previousValue === undefined || normalizeName(value) === normalizeName(previousValue))
      return;
    for (const dependentField of dependentFields) this.previousValues[dependentField] = undefined;
  }
}
