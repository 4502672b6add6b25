import { Button } from '../Button';
import { inset } from '../storyParts';
import { toast } from '.';

export default { decorators: [inset] };

const show = () => toast('Not found at this location', { tone: 'warning' });

export const Default = () => <Button label="Show" onPress={show} />;
