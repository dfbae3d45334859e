import { type Host, ignoring, strict } from './modules';

export const SCREEN = { width: 390, height: 844 };
const ROW = { width: SCREEN.width, height: 48 };
const DEFAULT_EVENT_PRIORITY = 32;

type Props = Record<string, unknown>;
type Measured = (...numbers: number[]) => void;

export interface View {
  tag: number;
  type: string;
  props: Props;
  children: View[];
  /** React's own, to address an event with. */
  handle: object;
}

const holdsScrolling = ({ type, children }: View): boolean =>
  type === 'RCTScrollView' || children.some(holdsScrolling);

/** There is no layout: whatever scrolls fills the screen, and the rest is one row high. */
const sizeOf = (view: View) => (holdsScrolling(view) ? SCREEN : ROW);

const clone = (view: View, children: View[], props?: Props): View => ({
  ...view,
  children,
  props: { ...view.props, ...props },
});

/** React Native's renderer, which keeps the views that it is given and draws none. */
export function createFabric({ device, loop }: Host) {
  let deliver = (_handle: object, _event: string, _details: object) => {};
  const laidOut = new Set<number>();

  const surface = {
    root: [] as View[],
    commits: 0,
    send: (view: View, event: string, details: object) =>
      void loop.guard(() => deliver(view.handle, event, details)),
  };

  function layOut(view: View) {
    view.children.forEach(layOut);
    if (laidOut.has(view.tag)) return;
    const tell = (event: string, details: object) => {
      laidOut.add(view.tag);
      loop.later(() => surface.send(view, event, details));
    };
    if (view.props.onLayout) tell('topLayout', { layout: { x: 0, y: 0, ...sizeOf(view) } });
    if (view.type.includes('ExpoImage')) tell('topLoad', {});
  }

  const measure = (view: View, answer: Measured) =>
    answer(0, 0, sizeOf(view).width, sizeOf(view).height, 0, 0);

  const uiManager = strict(device, 'Fabric', {
    createNode: (tag: number, type: string, _root: number, props: Props, handle: object) =>
      clone({ tag, type, props, handle, children: [] }, []),
    cloneNodeWithNewChildren: (view: View) => clone(view, []),
    cloneNodeWithNewProps: (view: View, props: Props) => clone(view, view.children, props),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Props) => clone(view, [], props),
    createChildSet: () => [],
    appendChild: (parent: View, child: View) => parent.children.push(child),
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot(_root: number, views: View[]) {
      surface.root = views;
      surface.commits += 1;
      views.forEach(layOut);
    },
    registerEventHandler(handler: typeof deliver) {
      deliver = handler;
    },
    unstable_getCurrentEventPriority: () => DEFAULT_EVENT_PRIORITY,
    unstable_DefaultEventPriority: DEFAULT_EVENT_PRIORITY,
    unstable_DiscreteEventPriority: 2,
    unstable_ContinuousEventPriority: 8,
    unstable_IdleEventPriority: 1 << 28,
    ...ignoring('dispatchCommand', 'setIsJSResponder'),
  });

  const dom = {
    linkRootNode: () => ({}),
    measure,
    measureInWindow: measure,
    measureLayout: (view: View, _from: View, _fail: unknown, answer: Measured) =>
      measure(view, answer),
  };

  return { dom, surface, uiManager };
}
