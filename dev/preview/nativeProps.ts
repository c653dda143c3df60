interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: Record<string, unknown> | null;
}

/**
 * Returns a prop of the components that render `element` as their root. react-native-web drops props that only phones
 * use, such as `hitSlop`, so the React fiber is the only place that holds them.
 */
export function readNativeProp(element: Element, propName: string): unknown {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
  for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps?.[propName] !== undefined) {
      return fiber.memoizedProps[propName];
    }
  }
  return undefined;
}
