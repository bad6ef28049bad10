import Download from 'lucide-react-native/icons/download';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROOT_ID } from '../../store/model/records';
import { countChildren } from '../../store/queries/childCounts';
import { useInventoryQuery } from '../../store/state/hooks';
import { AuditRow } from '../audit/AuditRow';
import { ExportStatus } from '../export/ExportStatus';
import { createLinkItem } from '../navigation/createLinkItem';
import { RouteFrame } from '../navigation/Screen';
import { SearchLauncher } from '../search/SearchLauncher';
import { BrandHeader } from '../shell/BrandHeader';
import { Button, ButtonRow } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { MenuButton } from '../ui/Menu';
import { WorkListRow } from '../work/WorkListRow';
import { AddLocationButton, LocationList } from './LocationList';

export function SitesScreen(): ReactElement {
  const { t } = useTranslation();
  const isEmpty = useInventoryQuery(countChildren, ROOT_ID) === 0;
  const importItem = createLinkItem({
    label: t('common.importCsv'),
    icon: Download,
    href: '/import',
  });
  const menuItems = [
    importItem,
    createLinkItem({
      label: t('common.exportCsv'),
      icon: Upload,
      href: '/export',
      disabledReason: isEmpty ? t('sites.nothingToExport') : undefined,
    }),
    createLinkItem({ label: t('common.recentChanges'), icon: RotateCcwClock, href: '/changes' }),
    createLinkItem({ label: t('common.settings'), icon: Settings, href: '/settings' }),
  ];
  return (
    <RouteFrame
      header={
        <>
          <BrandHeader title={t('sites.title')} />
          <MenuButton title={t('sites.title')} items={menuItems} />
        </>
      }
      bottomBar={
        <ButtonRow>
          {isEmpty && (
            <Button
              variant="secondary"
              icon={importItem.icon}
              label={importItem.label}
              onPress={importItem.onSelect}
            />
          )}
          <AddLocationButton table="buildings" parentId={ROOT_ID} />
        </ButtonRow>
      }
    >
      <LocationList
        table="buildings"
        parentId={ROOT_ID}
        header={
          !isEmpty && (
            <>
              <SearchLauncher />
              <RowGroup>
                <WorkListRow />
                <AuditRow />
              </RowGroup>
            </>
          )
        }
        footer={isEmpty ? undefined : <ExportStatus />}
      />
    </RouteFrame>
  );
}
