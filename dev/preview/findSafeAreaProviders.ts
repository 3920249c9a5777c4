import type {Metrics} from 'react-native-safe-area-context';

export interface SafeAreaProviderHandle {
  view: HTMLElement;
  onInsetsChange(event: {nativeEvent: Metrics}): void;
}

/** The fields of React's internal tree that are read here. */
interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: Partial<SafeAreaProviderHandle> | null;
}

function listFibers(parent: Fiber): Fiber[] {
  const fibers = [parent];
  for (const fiber of fibers) {
    for (let child = fiber.child; child; child = child.sibling) {
      fibers.push(child);
    }
  }
  return fibers;
}

function findView(fiber: Fiber): HTMLElement {
  return fiber.stateNode instanceof HTMLElement
    ? fiber.stateNode
    : findView(fiber.child!);
}

/** Reads React's tree, because a provider leaves no mark on its DOM element. */
export function findSafeAreaProviders(
  root: HTMLElement,
): SafeAreaProviderHandle[] {
  const container = Object.entries(root).find(([key]) =>
    key.startsWith('__reactContainer$'),
  )?.[1] as {stateNode: {current: Fiber}} | undefined;
  if (!container) {
    throw new Error(`Element #${root.id} is not the container of a React root`);
  }
  return listFibers(container.stateNode.current).flatMap(fiber => {
    const onInsetsChange = fiber.memoizedProps?.onInsetsChange;
    return onInsetsChange ? [{view: findView(fiber), onInsetsChange}] : [];
  });
}
