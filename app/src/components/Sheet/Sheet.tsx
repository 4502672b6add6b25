import { type ReactNode, useEffect, useRef } from 'react';
import {
  BackHandler,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ElevatedContext,
  ground,
  radius,
  size,
  space,
  useColors,
} from '@/theme';

import { IconButton } from '../IconButton';
import { InSheetContext } from '../Input';
import { useCoverLayer } from '../Layer';
import { Text } from '../Text';

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const colors = useColors();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.sheet, borderColor: colors.pressed },
      ]}
    />
  );
}

function Handle() {
  return <View style={[styles.handle, ground(useColors().separator)]} />;
}

function OpenSheet({ onClose, title, children }: Omit<SheetProps, 'open'>) {
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  useCoverLayer();
  useEffect(() => sheet.current?.present(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      // A sheet that its owner closed still slides out, and must not close its successor.
      onDismiss={() => sheet.current && onClose()}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + space.md}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - size.modal) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ElevatedContext value>
          <InSheetContext value>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              style={{ paddingBottom: insets.bottom }}
            >
              <View style={styles.bar}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  tone="secondary"
                  label="Close"
                  onPress={onClose}
                />
              </View>
              {children}
            </View>
          </InSheetContext>
        </ElevatedContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as high as its content. */
export function Sheet({ open, ...props }: SheetProps) {
  return open ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.pill,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
});
