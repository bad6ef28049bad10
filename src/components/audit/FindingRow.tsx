import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Split from 'lucide-react-native/icons/split';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPortName } from '../../store/model/paths';
import type { AuditRule, Finding } from '../../store/queries/audit/findings';
import { useInventoryQuery } from '../../store/state/hooks';
import { formatRackPath } from '../i18n/formatters';
import { openScreen } from '../navigation/navigate';
import { getPortHref } from '../navigation/routes';
import { AppText } from '../ui/AppText';
import { Icon, type IconComponent } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stacks';
import { describeFinding } from './describeFinding';

const RULE_ICONS: Record<AuditRule, IconComponent> = {
  conflictingLinks: Split,
  unresolvedTermination: CircleQuestionMark,
  loop: RefreshCw,
  duplicateDevicePort: Copy,
  mediaMismatch: Unlink,
};

export function FindingRow({ finding }: { readonly finding: Finding }): ReactElement | null {
  const { t } = useTranslation();
  const description = useInventoryQuery(describeFinding, t, finding);
  if (!description) return null;
  const { path, message } = description;
  return (
    <ListRow
      hasChevron
      title={formatPortName(path)}
      titleFont="mono"
      subtitle={formatRackPath(path)}
      onPress={() => openScreen(getPortHref(path))}
    >
      <Row gap={6} style={styles.rule}>
        <Icon icon={RULE_ICONS[finding.rule]} size={16} color="warning" />
        <AppText size="small" font="semibold" color="warning" style={styles.ruleName}>
          {t(`audit.rules.${finding.rule}`)}
        </AppText>
      </Row>
      <AppText size="small">{message}</AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({ rule: { marginTop: 8 }, ruleName: { flexShrink: 1 } });
