import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PortPath } from '../../store/model/paths';
import { getPortId } from '../../store/model/records';
import { openScreen } from '../navigation/navigate';
import { getTraceHref } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stacks';

interface AdjacentPortButtonProps {
  readonly path: PortPath;
  readonly direction: 'previous' | 'next';
}

function AdjacentPortButton({ path, direction }: AdjacentPortButtonProps): ReactElement {
  const { t } = useTranslation();
  const isNext = direction === 'next';
  const portNumber = path.port.number + (isNext ? 1 : -1);
  const hasPort = portNumber >= 1 && portNumber <= path.panel.portCount;
  return (
    <Button
      variant="secondary"
      icon={isNext ? ChevronRight : ChevronLeft}
      label={hasPort ? String(portNumber) : ''}
      accessibilityLabel={t(`port.${direction}`)}
      disabled={!hasPort}
      onPress={() => router.setParams({ portId: getPortId(path.panel.id, portNumber) })}
      style={[styles.adjacentPort, isNext && styles.reversed]}
    />
  );
}

export function PortActionBar({ path }: { readonly path: PortPath }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.bar}>
      <AdjacentPortButton path={path} direction="previous" />
      <Button
        icon={Route}
        label={t('trace.action')}
        onPress={() => openScreen(getTraceHref(path))}
        style={styles.trace}
      />
      <AdjacentPortButton path={path} direction="next" />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch' },
  trace: { flex: 1 },
  adjacentPort: { minWidth: 72, gap: 4, paddingHorizontal: 8 },
  reversed: { flexDirection: 'row-reverse' },
});
