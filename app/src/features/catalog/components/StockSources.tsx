import { Row } from '@/components';

export function StockSources({
  onChoose,
}: {
  onChoose: (screen: 'Import' | 'PackageForm') => void;
}) {
  return (
    <>
      <Row
        icon="import"
        label="Load a stock file"
        detail="A Metrc Packages export, or one from your point of sale"
        onPress={() => onChoose('Import')}
      />
      <Row
        icon="package"
        label="Add a package"
        detail="Type its tag and quantity"
        onPress={() => onChoose('PackageForm')}
      />
    </>
  );
}
