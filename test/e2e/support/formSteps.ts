import type { AppDriver } from './AppDriver';

/** Text by field label, as `AppDriver.fillFields` takes it. */
type FieldValues = Record<string, string>;

interface PortAddress {
  readonly building?: string;
  readonly room?: string;
  readonly rack?: string;
  readonly panel?: string;
  readonly port: number;
}

const PICKER_LEVELS = { building: 'Building', room: 'Room', rack: 'Rack', panel: 'Panel' } as const;

export function getPortChoice(app: AppDriver, portNumber: number) {
  return app.getRadio(new RegExp(`^Port ${portNumber}(,|$)`));
}

/** Moves the open picker to `address`. A level that is omitted or already shown takes no tap. */
export async function pickLocation(app: AppDriver, address: Omit<PortAddress, 'port'>) {
  await app
    .getButton(/^Building: /)
    .or(app.getText('Choose a building'))
    .first()
    .waitFor();
  for (const [level, label] of Object.entries(PICKER_LEVELS)) {
    const name = address[level as keyof typeof PICKER_LEVELS];
    if (!name || (await app.getButton(`${label}: ${name}`).isVisible())) continue;
    const levelButton = app.getButton(new RegExp(`^${label}: `));
    if (await levelButton.isVisible()) await app.tapElement(levelButton);
    await app.tapRows(name);
  }
}

export async function pickPort(app: AppDriver, address: PortAddress) {
  await pickLocation(app, address);
  await app.tapElement(getPortChoice(app, address.port));
}

async function saveChoicesAndFields(app: AppDriver, fields: FieldValues, choices: string[]) {
  await app.fillFields(fields);
  for (const choice of choices) await app.tapRadio(choice);
  await app.saveForm();
}

/** From the canvas of one rack, adds a panel. `choices` are radio names, such as `Equipment`. */
export async function addPanel(app: AppDriver, fields: FieldValues, ...choices: string[]) {
  await app.tapButton('Add panel');
  await saveChoicesAndFields(app, fields, choices);
}

/** From Port Detail, patches the port to another port or to an external label. */
export async function patchPort(
  app: AppDriver,
  farEnd: PortAddress | string,
  fields: FieldValues = {},
  ...choices: string[]
) {
  await app.tapButton('Add patch cable');
  if (typeof farEnd === 'string') {
    await app.tapRadio('External label');
    await app.fillFields({ 'External label': farEnd });
  } else {
    await pickPort(app, farEnd);
  }
  await saveChoicesAndFields(app, fields, choices);
}

/** From Port Detail, adds a termination. With `farEnd` it uses "Pick a port". */
export async function addTermination(
  app: AppDriver,
  side: 'source' | 'destination',
  fields: FieldValues,
  farEnd?: PortAddress,
) {
  await app.tapButton(`Add ${side} termination`);
  await app.fillFields(fields);
  if (farEnd) {
    await app.tapButton('Pick a port');
    await pickPort(app, farEnd);
  }
  await app.saveForm();
}
