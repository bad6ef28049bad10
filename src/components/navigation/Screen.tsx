import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/Button';
import { HeaderTitle, ScreenFrame, type ScreenFrameProps } from '../ui/ScreenFrame';
import { navigateBack, openScreen } from './navigate';

export function BackButton({ parentHref }: { readonly parentHref?: Href }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => navigateBack(parentHref)}
    />
  );
}

export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton icon={Search} label={t('common.search')} onPress={() => openScreen('/search')} />
  );
}

export interface ScreenProps extends Omit<ScreenFrameProps, 'header'> {
  readonly title: string;
  /** The path to the record. */
  readonly subtitle?: string;
  /** Where Back leads after a deep link. The default is Sites. */
  readonly parentHref?: Href;
  /** When given, the header has a Close button instead of Back. */
  readonly onClose?: () => void;
  readonly headerActions?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  parentHref,
  onClose,
  headerActions,
  ...frameProps
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <>
      {onClose ? (
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      ) : (
        <BackButton parentHref={parentHref} />
      )}
      <HeaderTitle title={title} subtitle={subtitle} />
      {headerActions}
    </>
  );
  return <ScreenFrame {...frameProps} header={header} />;
}
