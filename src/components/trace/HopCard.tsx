import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../navigation/navigate';
import { getPortHref } from '../navigation/routes';
import { FarEndRow } from '../port/FarEndRow';
import { PagedItems } from '../port/PagedItems';
import { Caption } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card, CARD_PADDING } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PanelIconTile } from '../ui/PanelIconTile';
import { Column } from '../ui/Stacks';
import { createThemedStyles } from '../ui/theme';
import type { HopDescription } from './describeTrace';

function HopIconTile({ hop }: Pick<HopDescription, 'hop'>): ReactElement {
  if (hop.path) return <PanelIconTile panel={hop.path.panel} />;
  if (hop.kind === 'text') return <IconTile icon={CircleQuestionMark} tone="warning" />;
  return <IconTile icon={hop.kind === 'device' ? Monitor : ExternalLink} />;
}

/** Keeps "RU 40" on one line. */
function preventLastWordWrap(text: string): string {
  return text.replace(/ (?=\S+$)/, '\u00a0');
}

export function HopCard({
  hop,
  detailLines,
  otherHops,
  isStart,
}: HopDescription & { readonly isStart: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { path } = hop;
  return (
    <Card isUnpadded style={isStart && styles.start}>
      <ListRow
        title={hop.title}
        titleFont="mono"
        leading={<HopIconTile hop={hop} />}
        trailing={isStart && <Badge label={t('trace.start')} />}
        hasChevron={!!path}
        onPress={path && (() => openScreen(getPortHref(path)))}
      >
        {detailLines.map((line, index) => (
          <Caption key={index}>{preventLastWordWrap(line)}</Caption>
        ))}
      </ListRow>
      {otherHops.length > 0 && (
        <Column gap={6} style={styles.otherHops}>
          <Caption font="medium">{t('trace.alsoConnected')}</Caption>
          <PagedItems
            items={otherHops}
            renderItem={(otherHop) => <FarEndRow hop={otherHop} nearRoomId={path?.room.id} />}
          />
        </Column>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  start: { borderWidth: 2, borderBottomWidth: 2, borderColor: colors.accent, marginHorizontal: -1 },
  otherHops: {
    padding: CARD_PADDING,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
