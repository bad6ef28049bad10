import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '../navigation/navigate';
import { getTerminationFormHref } from '../navigation/routes';
import { Caption } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/Button';
import { Row } from '../ui/Stacks';
import type { PathEndDescription } from './describePathEnd';

export function PathEndCard({ reasonLines, termination }: PathEndDescription): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner tone="warning" icon={CircleSlash} title={t('trace.pathEnds')}>
      {reasonLines.map((line) => (
        <Caption key={line}>{line}</Caption>
      ))}
      {termination && (
        <Row style={styles.action}>
          <TextButton
            size="small"
            label={t(`port.edit.${termination.side}`)}
            onPress={() => openScreen(getTerminationFormHref(termination.portId, termination.side))}
          />
        </Row>
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({ action: { marginLeft: -4, marginBottom: -10 } });
