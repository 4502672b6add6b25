import { useFormikContext } from 'formik';
import { z } from 'zod';

import { api, type Product, productFieldsSchema } from '@dispensary/domain';

import { Group, PickerField, TextField } from '@/components';
import { useApiMutation, useApiQuery } from '@/data';
import type { RouteParams } from '@/navigation';

import { CostField } from '../components/CostField';
import { AddForm, EditForm, LoadingForm } from '../components/RecordForms';

const schema = productFieldsSchema.extend({
  barcodes: z
    .string()
    .transform(lines => lines.split('\n').filter(line => line.trim()))
    .pipe(productFieldsSchema.shape.barcodes),
});

const blank = {
  name: '',
  sku: '',
  category: '',
  unitOfMeasure: 'each',
  unitCost: null,
  barcodes: '',
};

const units = [
  { value: 'each', label: 'Units' },
  { value: 'gram', label: 'Grams' },
];

function ProductFields() {
  const { values, initialValues } = useFormikContext<Product>();
  return (
    <>
      <Group>
        <TextField name="name" label="Name" autoFocus={!initialValues.name} />
        <TextField name="sku" label="SKU" kind="code" placeholder="Optional" />
        <TextField name="category" label="Category" placeholder="Optional" />
      </Group>
      <Group footer="The cost puts a value on differences. A package's own cost comes first.">
        <PickerField
          name="unitOfMeasure"
          label="Unit of measure"
          options={units}
        />
        <CostField unit={values.unitOfMeasure} />
      </Group>
      <Group footer="Scanning one of these counts the same as scanning the SKU.">
        <TextField
          name="barcodes"
          label="Extra barcodes"
          kind="code"
          placeholder="One on each line"
          multiline
        />
      </Group>
    </>
  );
}

export function AddProduct(props: {
  onSaved?: (product: Product) => void;
  onClose?: () => void;
}) {
  const create = useApiMutation(api.createProduct);
  return (
    <AddForm
      title="Add product"
      schema={schema}
      initialValues={blank}
      save={create.run}
      {...props}
    >
      <ProductFields />
    </AddForm>
  );
}

function EditProduct(params: { id: string }) {
  const query = useApiQuery(api.getProduct, { params });
  const update = useApiMutation(api.updateProduct);
  const product = query.data;
  if (!product) return <LoadingForm title="Edit product" query={query} />;
  return (
    <EditForm
      title="Edit product"
      schema={schema}
      initialValues={{ ...product, barcodes: product.barcodes.join('\n') }}
      save={body => update.run({ params, body })}
    >
      <ProductFields />
    </EditForm>
  );
}

export function ProductFormScreen({ productId }: RouteParams['ProductForm']) {
  return productId ? <EditProduct id={productId} /> : <AddProduct />;
}
