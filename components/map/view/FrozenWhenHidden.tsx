import {useIsFocused} from '@react-navigation/native';
import {
  memo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

const Freezable = memo(
  function Freezable({
    children,
  }: PropsWithChildren<{isFrozen: boolean}>): ReactNode {
    return children;
  },
  (_, nextProps) => nextProps.isFrozen,
);

/** Keeps the previous `children` while the screen has no focus, because hidden tabs stay mounted and would redraw at each status. */
export function FrozenWhenHidden({children}: PropsWithChildren): ReactElement {
  return <Freezable isFrozen={!useIsFocused()}>{children}</Freezable>;
}
