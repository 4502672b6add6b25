import { useContext, useEffect } from 'react';
import { Modal as NativeModal } from 'react-native';
import { NavigationContext } from '@react-navigation/native';

import { goBack } from '@/navigation';
import { ElevatedContext } from '@/theme';

import { confirm } from '../ConfirmDialog';
import { InSheetContext } from '../Input';
import { BarePage } from '../Inset';
import { Layer, useIsCovered } from '../Layer';
import { ModalCard, type ModalCardProps } from './ModalCard';

export interface ModalProps extends Omit<ModalCardProps, 'onClose'> {
  /** Asks before the user closes it. */
  dirty?: boolean;
  /** By default the modal is a route, and closing goes back. */
  onClose?: () => void;
}

const confirmDiscard = () =>
  confirm({
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

// What the browser's Back button dispatches. The app's own code pops the stack.
const BROWSER_ACTIONS = ['GO_BACK', 'RESET'];

function useBrowserBackGuard(dirty: boolean) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!dirty) return;
    return navigation?.addListener('beforeRemove', async event => {
      if (!BROWSER_ACTIONS.includes(event.data.action.type)) return;
      event.preventDefault();
      if (await confirmDiscard()) navigation.dispatch(event.data.action);
    });
  }, [navigation, dirty]);
}

export function Modal({
  dirty = false,
  onClose = goBack,
  ...card
}: ModalProps) {
  useBrowserBackGuard(dirty);
  async function close() {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  return (
    <NativeModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={card.title}
      aria-hidden={useIsCovered()}
      onRequestClose={close}
    >
      <ElevatedContext value>
        <InSheetContext value={false}>
          <BarePage>
            <Layer>
              <ModalCard {...card} onClose={close} />
            </Layer>
          </BarePage>
        </InSheetContext>
      </ElevatedContext>
    </NativeModal>
  );
}
