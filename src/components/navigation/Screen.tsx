import { type Href, useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/Button';
import { HeaderTitle, ScreenFrame, type ScreenFrameProps } from '../ui/ScreenFrame';
import { navigateBack, openScreen } from './navigate';

export function BackButton({
  parentHref,
  onBack,
}: Pick<ScreenProps, 'parentHref' | 'onBack'>): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={onBack ?? (() => navigateBack(parentHref))}
    />
  );
}

export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton icon={Search} label={t('common.search')} onPress={() => openScreen('/search')} />
  );
}

/** Reads the focus below the screen's own component, so that a navigation renders only the frame. */
export function RouteFrame(props: Omit<ScreenFrameProps, 'isCovered'>): ReactElement {
  return <ScreenFrame {...props} isCovered={!useIsFocused()} />;
}

export interface ScreenProps extends Omit<ScreenFrameProps, 'header' | 'isCovered'> {
  readonly title: string;
  /** The path to the record. */
  readonly subtitle?: string;
  /** Where Back leads after a deep link. The default is Sites. */
  readonly parentHref?: Href;
  /** Replaces the default action of Back, which is to return to the previous screen. */
  readonly onBack?: () => void;
  /** When given, the header has a Close button instead of Back. */
  readonly onClose?: () => void;
  readonly headerActions?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  parentHref,
  onBack,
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
        <BackButton parentHref={parentHref} onBack={onBack} />
      )}
      <HeaderTitle title={title} subtitle={subtitle} />
      {headerActions}
    </>
  );
  return <RouteFrame {...frameProps} header={header} />;
}
