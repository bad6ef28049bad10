import audit from './audit.json';
import canvas from './canvas.json';
import changes from './changes.json';
import common from './common.json';
import csvExport from './csvExport.json';
import csvImport from './csvImport.json';
import fill from './fill.json';
import history from './history.json';
import panel from './panel.json';
import panelEditor from './panelEditor.json';
import port from './port.json';
import portForms from './portForms.json';
import print from './print.json';
import relocation from './relocation.json';
import schedule from './schedule.json';
import search from './search.json';
import settings from './settings.json';
import sites from './sites.json';
import trace from './trace.json';
import validation from './validation.json';
import work from './work.json';

export default {
  audit,
  canvas,
  changes,
  common,
  csvExport,
  csvImport,
  fill,
  history,
  panel,
  panelEditor,
  port,
  portForms,
  print,
  relocation,
  schedule,
  search,
  settings,
  sites,
  trace,
  validation,
  work,
};
