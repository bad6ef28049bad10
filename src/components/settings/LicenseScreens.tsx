import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../navigation/navigate';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { Screen } from '../navigation/Screen';
import { AppText, Caption, ENGLISH_TEXT_PROPS } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { CardList, ScrollContent } from '../ui/ScreenContent';
import type { LicenseCatalog } from './licenseCatalog';
// Only the license routes import this module, so the catalog is not evaluated at start-up.
import licenseCatalog from './licenses.json';

const { packages, paragraphs }: LicenseCatalog = licenseCatalog;

export function LicenseListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.licenses')} parentHref="/settings">
      <CardList
        items={packages}
        header={<Caption>{t('settings.licensesIntroduction')}</Caption>}
        renderRow={({ name, license }, packageIndex) => (
          <ListRow
            hasChevron
            title={name}
            titleFont="regular"
            subtitle={license}
            onPress={() => openScreen(`/settings/licenses/${packageIndex}`)}
          />
        )}
      />
    </Screen>
  );
}

export function LicenseTextScreen({
  packageIndex,
}: {
  readonly packageIndex: number;
}): ReactElement {
  const licensedPackage = packages[packageIndex];
  if (!licensedPackage) return <NotFoundScreen />;
  const { name, license, paragraphIndexes } = licensedPackage;
  return (
    <Screen title={name} subtitle={license} parentHref="/settings/licenses">
      <ScrollContent>
        <Card tabIndex={0}>
          {paragraphIndexes.map((paragraphIndex, index) => (
            <AppText key={index} selectable size="small" {...ENGLISH_TEXT_PROPS}>
              {paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
