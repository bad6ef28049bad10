import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Panel } from '../../store/model/records';
import { getPortUsage } from '../../store/queries/portUsage';
import { useInventoryQuery } from '../../store/state/hooks';
import { formatPlacement, formatPortUsage, joinDetails } from '../i18n/formatters';
import { Caption } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { NotesCard } from '../ui/NotesCard';
import { Row } from '../ui/Stacks';

export function PanelSummary({ panel }: { readonly panel: Panel }): ReactElement {
  const { t } = useTranslation();
  const usage = useInventoryQuery(getPortUsage, panel.id);
  const hasPorts = panel.portCount > 0;
  return (
    <>
      <Row isWrapping>
        {panel.role === 'equipment' && <Badge label={t('common.panelRoles.equipment')} />}
        {hasPorts && <Badge label={t(`common.panelTypes.${panel.type}`)} tone={panel.type} />}
        <Caption>
          {joinDetails(
            formatPlacement(t, panel),
            hasPorts && t('common.counts.ports', { count: panel.portCount }),
            hasPorts && formatPortUsage(t, usage),
          )}
        </Caption>
      </Row>
      <NotesCard notes={panel.notes} />
    </>
  );
}
