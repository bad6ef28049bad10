import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCircuitEnds, getCircuitEnds } from '../../store/queries/trace/getCircuitEnds';
import { useInventoryQuery } from '../../store/state/hooks';
import { joinDetails } from '../i18n/formatters';
import { AppText, Caption } from '../ui/AppText';
import { CARD_PADDING } from '../ui/Card';
import { Column } from '../ui/Stacks';
import { CARD_RADIUS, createThemedStyles } from '../ui/theme';

export function CircuitSummary({ portId }: { readonly portId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const ends = useInventoryQuery(getCircuitEnds, portId);
  const stopReasons = [ends?.source.stopReason, ends?.destination.stopReason];
  const heading = joinDetails(
    t('port.circuit'),
    stopReasons.includes('loop') && t('audit.rules.loop'),
    stopReasons.includes('conflict') && t('audit.rules.conflictingLinks'),
    (stopReasons.includes('unmatched') || stopReasons.includes('ambiguous')) &&
      t('audit.rules.unresolvedTermination'),
  );
  return (
    <Column gap={2} style={styles.summary}>
      <Caption>{heading}</Caption>
      <AppText selectable size="small" font={ends ? 'mono' : 'medium'}>
        {formatCircuitEnds(ends) || t('port.noPath')}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.accentSurface,
  },
}));
