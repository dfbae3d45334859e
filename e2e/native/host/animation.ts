import type { Device } from './device';
import { ignoring, strict } from './modules';

const kinds = 'Array Boolean NonWorkletFunction Null Number Object RegExp String Undefined Worklet';

const handles = (names: string[]) => Object.fromEntries(names.map((name) => [name, () => ({})]));

/** React Native's own animations, which never finish here. */
export const nativeAnimated = ignoring(
  ...['addListener', 'removeListeners', 'addAnimatedEventToView', 'removeAnimatedEventFromView'],
  ...['createAnimatedNode', 'dropAnimatedNode', 'connectAnimatedNodes', 'disconnectAnimatedNodes'],
  ...['connectAnimatedNodeToView', 'disconnectAnimatedNodeFromView', 'restoreDefaultValues'],
  ...['startListeningToAnimatedNodeValue', 'stopListeningToAnimatedNodeValue'],
  ...['startOperationBatch', 'finishOperationBatch'],
  ...['startAnimatingNode', 'stopAnimation', 'getValue', 'setAnimatedNodeValue'],
);

/** Reanimated hands its work to a second runtime, which takes it here and runs none of it. */
export const animationGlobals = (device: Device) => ({
  __workletsModuleProxy: strict(device, 'Worklets', {
    ...handles(kinds.split(' ').map((kind) => `createSerializable${kind}`)),
    ...handles([
      'createShareable',
      'createSynchronizable',
      'getUIRuntimeHolder',
      'getUISchedulerHolder',
    ]),
    ...ignoring('runOnUISync', 'scheduleOnUI', 'setDynamicFeatureFlag'),
    getStaticFeatureFlag: () => false,
  }),
  __reanimatedModuleProxy: strict(device, 'Reanimated', {
    ...ignoring('configureLayoutAnimationBatch', 'setDynamicFeatureFlag'),
    ...ignoring('markNodeAsRemovable', 'unmarkNodeAsRemovable'),
    ...ignoring('setViewStyle', 'runCSSTransition', 'unregisterCSSTransition'),
    getSettledUpdates: () => [],
    getStaticFeatureFlag: () => false,
  }),
});
