import type { View } from '../host/fabric';

export type Name = string | RegExp;

const isHidden = ({ props }: View) =>
  props.display === 'none' ||
  props.activityState === 0 ||
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === 'no-hide-descendants';

function flatten(views: View[]): View[] {
  return views.flatMap((view) => {
    if (isHidden(view)) return [];
    const shown = view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children;
    return [view, ...flatten(shown)];
  });
}

/** What a screen reader could reach: the top screen, or only the sheet that covers it. */
export function reachable(root: View[]): View[] {
  const views = flatten(root);
  const sheet = views.findLast(({ type }) => type.endsWith('ModalHostView'));
  return sheet ? flatten([sheet]) : views;
}

export const textOf = (views: View[]) =>
  views
    .filter(({ type }) => type === 'RCTText')
    .map((text) => flatten([text]).map(({ props }) => props.text ?? ''))
    .map((pieces) => pieces.join(''))
    .join(' ');

export const roleOf = ({ type, props }: View) =>
  type.includes('TextInput') ? 'textbox' : (props.role ?? props.accessibilityRole);

export const nameOf = (view: View) =>
  String(view.props.accessibilityLabel || textOf(flatten([view])));

export function find(views: View[], role: string, name: Name): View {
  const candidates = views.filter((view) => roleOf(view) === role);
  const found = candidates.find((view) =>
    typeof name === 'string' ? nameOf(view) === name : name.test(nameOf(view)),
  );
  if (found) return found;
  const others = candidates.map(nameOf).join(' | ');
  throw new Error(`No ${role} is named ${name}. There are: ${others}\nOn screen: ${textOf(views)}`);
}
