import { formatCost, type Product } from '@dispensary/domain';

import { Banner } from '@/components';
import { navigate } from '@/navigation';

import { RecordList } from '../components/RecordList';
import { useProducts } from '../useProducts';

const nameOf = (product: Product) => product.name;

const toRow = (product: Product) => ({
  detail: product.category,
  code: product.sku,
  ...(product.unitCost !== null && {
    value: formatCost(product.unitCost),
    valueDetail: product.unitOfMeasure === 'gram' ? 'a gram' : 'each',
  }),
  onPress: () => navigate('ProductForm', { productId: product.id }),
});

export function ProductsScreen() {
  const { query, onSearch } = useProducts();
  return (
    <RecordList
      title="Products"
      icon="product"
      query={query}
      items={query.data?.items}
      nameOf={nameOf}
      toRow={toRow}
      onSearch={onSearch}
      add={{ label: 'Add product', onPress: () => navigate('ProductForm') }}
      emptyMessage="Importing a stock file adds its products too."
      notice={
        query.data?.nextCursor && (
          <Banner message="There are too many products to list them all. Search to find any that is missing." />
        )
      }
    />
  );
}
