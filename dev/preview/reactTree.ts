/** The fields of React's internal tree that are read here. */
interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: Record<string, unknown> | null;
}

export interface MountedComponent<Props> {
  props: Props;
  /** The first element that it renders. */
  view: HTMLElement;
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

/** The components in `root` whose prop `propName` is truthy, or equals `value` if given. Reads React's tree, because the prop leaves no mark in the DOM. */
export function findComponents<Props>(
  root: HTMLElement,
  propName: keyof Props & string,
  value?: Props[typeof propName],
): MountedComponent<Props>[] {
  const container = Object.entries(root).find(([key]) =>
    key.startsWith('__reactContainer$'),
  )?.[1] as {stateNode: {current: Fiber}} | undefined;
  if (!container) {
    throw new Error(`Element #${root.id} is not the container of a React root`);
  }
  return listFibers(container.stateNode.current)
    .filter(fiber => {
      const prop = fiber.memoizedProps?.[propName];
      return value === undefined ? prop : prop === value;
    })
    .map(fiber => ({
      props: fiber.memoizedProps as Props,
      view: findView(fiber),
    }));
}
