import { useMemo, useState } from 'react';
import { useField } from 'formik';

import { compareNames, type Product } from '@dispensary/domain';

import { ChoiceField, Group, QuantityField, Row } from '@/components';

import { AddProduct } from '../screens/ProductFormScreen';
import { useProducts } from '../useProducts';

/** What a new package holds. A product that is missing can be added on the spot. */
export function ProductAndQuantity() {
  const [{ value: productId }, , { setValue }] = useField<string>('productId');
  const { query, onSearch } = useProducts();
  const [isAdding, setIsAdding] = useState(false);
  const [added, setAdded] = useState<Product>();

  const listed = query.data?.items;
  const options = useMemo(() => {
    const others = (listed ?? [])
      .filter(({ id }) => id !== added?.id)
      .sort((a, b) => compareNames(a.name, b.name));
    return (added ? [added, ...others] : others).map(
      ({ id, name, sku, category, unitOfMeasure }) => ({
        value: id,
        label: name,
        detail: [sku, category].filter(Boolean).join(' · '),
        unitOfMeasure,
      }),
    );
  }, [listed, added]);

  function choose(product: Product) {
    setAdded(product);
    setIsAdding(false);
    void setValue(product.id);
  }

  return (
    <>
      <Group
        footer={
          query.error && `Products could not be loaded: ${query.error.message}`
        }
      >
        <ChoiceField
          name="productId"
          label="Product"
          options={options}
          loading={query.isLoading}
          onSearch={onSearch}
        />
        <Row
          label="New product"
          kind="action"
          onPress={() => setIsAdding(true)}
        />
      </Group>
      <Group footer="The opening quantity. After this only counts, sales and transfers change it.">
        <QuantityField
          name="quantity"
          label="Quantity"
          unit={options.find(({ value }) => value === productId)?.unitOfMeasure}
        />
      </Group>
      {isAdding && (
        <AddProduct onSaved={choose} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
