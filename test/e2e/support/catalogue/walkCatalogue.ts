import type { Page } from '@playwright/test';
import type { Language } from '../../../../src/components/i18n/languages';
import { keepToastsOpen } from '../toastSteps';
import { visitCanvas, visitLists, visitLongNames, visitPorts } from './browsingStates';
import { CatalogueDriver, type InspectState } from './CatalogueDriver';
import { visitEmptyApp, visitFirstRecords, visitSettings } from './emptyStates';
import { visitFailures } from './failureStates';
import { visitExportAndPrint, visitImport, visitMerge, visitSchedule } from './fileStates';
import {
  visitFillPorts,
  visitPanelForms,
  visitPatchForms,
  visitTerminationForm,
} from './formStates';

/** Every screen, dialog, menu, toast and empty or error state, in the order of one walk. */
const CATALOGUE = [
  visitSettings,
  visitEmptyApp,
  visitFirstRecords,
  visitImport,
  visitLists,
  visitCanvas,
  visitPorts,
  visitLongNames,
  visitPanelForms,
  visitFillPorts,
  visitPatchForms,
  visitTerminationForm,
  visitMerge,
  visitSchedule,
  visitExportAndPrint,
  visitFailures,
];

/** Chooses `language` in the Settings of an empty app, and calls `inspectState` in each state. */
export async function walkCatalogue(page: Page, language: Language, inspectState: InspectState) {
  await keepToastsOpen(page);
  const app = new CatalogueDriver(page, language, inspectState);
  for (const visitStates of CATALOGUE) await visitStates(app);
}
