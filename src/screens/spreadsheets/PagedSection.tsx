import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';

const INITIAL_ITEM_COUNT = 5;
const PAGE_SIZE = 100;

interface Props<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
}

/** Shows the first items, so that a long list does not hide the next section. */
export function PagedSection<Item>({ title, items, renderItem }: Props<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const nextPageSize = Math.min(items.length - visibleCount, PAGE_SIZE);

  return (
    <ListSection title={title}>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextPageSize > 0 && (
        <ListRow
          label={t('spreadsheets.report.showMore', { itemCount: nextPageSize })}
          trailing={<Icon icon={ChevronDown} size={18} color="textSecondary" />}
          onPress={() => setVisibleCount(visibleCount + nextPageSize)}
        />
      )}
    </ListSection>
  );
}
