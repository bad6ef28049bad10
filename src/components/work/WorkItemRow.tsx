import Circle from 'lucide-react-native/icons/circle';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cancelWorkItem } from '../../store/commands/workItems';
import { formatPortName } from '../../store/model/paths';
import type { WorkItemKind } from '../../store/queries/work/workItems';
import type { WorkRow } from '../../store/queries/work/workList';
import { useInventoryStore } from '../../store/state/hooks';
import { submitCommand } from '../changes/changeFeedback';
import { createLinkItem } from '../navigation/createLinkItem';
import { getPortHref } from '../navigation/routes';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { CARD_PADDING } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { MenuButton, type MenuItem } from '../ui/Menu';
import type { Tone } from '../ui/palette';
import { Column, Row } from '../ui/Stacks';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { isSameWorkRow } from './isSameWorkRow';
import { useItemCompletion } from './ItemCompletionProvider';
import { WorkSteps } from './WorkSteps';

const COMPLETE_BUTTON_SIZE = 52;

const KIND_TONES: Record<WorkItemKind, Tone> = {
  install: 'accent',
  move: 'neutral',
  swap: 'neutral',
  removal: 'warning',
};

function LockableTouchable(props: TouchableProps): ReactElement {
  return <Touchable {...props} disabled={useItemCompletion().isLocked} />;
}

function CompleteButton({
  itemId,
  ...props
}: TouchableProps & { readonly itemId: string }): ReactElement {
  const { completeItem } = useItemCompletion();
  return (
    <LockableTouchable
      {...props}
      onPress={() => completeItem(itemId)}
      style={styles.completeButton}
    />
  );
}

function WorkItemContent({ row }: { readonly row: WorkRow }): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const portName = formatPortName(row.path);
  const openItem = createLinkItem({
    label: t('work.openPort'),
    icon: EthernetPort,
    href: getPortHref(row.path),
  });
  const cancelItem: MenuItem = {
    label: t(row.kind === 'removal' ? 'work.cancel.plannedRemoval' : 'work.cancel.planned'),
    icon: X,
    isDestructive: true,
    onSelect: () => submitCommand(store, (builder) => cancelWorkItem(builder, row.id)),
  };
  return (
    <Column>
      <Row gap={0}>
        <CompleteButton itemId={row.id} aria-label={t('work.completeItem', { port: portName })}>
          <Icon icon={Circle} size={28} color="accent" />
        </CompleteButton>
        <Row isFlexible isWrapping style={styles.heading}>
          <AppText font="semibold" style={styles.title}>
            {portName}
          </AppText>
          <Badge label={t(`work.kinds.${row.kind}`)} tone={KIND_TONES[row.kind]} />
        </Row>
        <MenuButton title={portName} items={[openItem, cancelItem]} color="secondaryText" />
      </Row>
      <LockableTouchable onPress={openItem.onSelect} style={styles.steps}>
        <WorkSteps row={row} />
      </LockableTouchable>
    </Column>
  );
}

export const WorkItemRow = memo(WorkItemContent, (previous, next) =>
  isSameWorkRow(previous.row, next.row),
);

const styles = StyleSheet.create({
  completeButton: {
    alignItems: 'center',
    width: COMPLETE_BUTTON_SIZE,
    height: COMPLETE_BUTTON_SIZE,
  },
  heading: { rowGap: 2, paddingVertical: 8 },
  title: { flexShrink: 1, maxWidth: '100%' },
  steps: { marginLeft: COMPLETE_BUTTON_SIZE, paddingRight: CARD_PADDING, paddingBottom: 12 },
});
