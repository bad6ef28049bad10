import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../ui/Button';

const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 24;

interface PagedItemsProps<Item> {
  readonly items: readonly Item[];
  readonly renderItem: (item: Item) => ReactNode;
}

/** Renders the links of a port in pages, since any number of terminations can name one port. */
export function PagedItems<Item>({ items, renderItem }: PagedItemsProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [itemLimit, setItemLimit] = useState(FIRST_PAGE_SIZE);
  return (
    <>
      {items.slice(0, itemLimit).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {items.length > itemLimit && (
        <TextButton
          size="small"
          label={t('portForms.picker.showMore', { remainingCount: items.length - itemLimit })}
          onPress={() => setItemLimit(itemLimit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
