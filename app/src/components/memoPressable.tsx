import {
  type FunctionComponent,
  memo,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';

/** Like `memo`, but a new `onPress` alone does not render the component again. */
export function memoPressable<Props extends { onPress?: () => unknown }>(
  Component: FunctionComponent<Props>,
) {
  const Memoized = memo(Component);
  return function Pressable(props: Props) {
    const latest = useRef(props.onPress);
    useLayoutEffect(() => {
      latest.current = props.onPress;
    });
    const onPress = useCallback(() => latest.current?.(), []);
    return <Memoized {...props} onPress={props.onPress && onPress} />;
  };
}
