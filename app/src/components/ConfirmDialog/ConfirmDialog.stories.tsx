import { Button } from '../Button';
import { inset } from '../storyParts';
import { confirm } from '.';

export default { decorators: [inset] };

const show = () =>
  confirm({
    title: 'Discard changes?',
    confirmLabel: 'Discard',
    destructive: true,
  });

export const Default = () => <Button label="Show" onPress={show} />;
