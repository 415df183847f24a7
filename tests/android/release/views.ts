const EVENTS = { bubbling: ['Click', 'Change'], direct: ['Layout'] };

const walk = (node) => [node, ...node.children.flatMap(walk)];

/** Stands in for Fabric: it keeps the views that React commits to each surface, and sends them events. */
export function views() {
  const surfaces = new Map();
  const measured = new Set();
  let dispatch;

  const clone = (node, props, children) => ({ ...node, props: { ...node.props, ...props }, children: [...children] });
  const manager = {
    createNode: (tag, name, _, props, handle) => ({ tag, name, props: { ...props }, handle, children: [] }),
    cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
    cloneNodeWithNewChildren: (node) => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (surface, children) => surfaces.set(surface, children),
    registerEventHandler: (handler) => (dispatch = handler),
    measureLayout: (_node, _from, _failed, answer) => answer(0, 0, 400, 200),
  };
  const all = (surface) => (surfaces.get(surface) ?? []).flatMap(walk);
  const textOf = (node) => walk(node).flatMap(({ name, props }) => (name === 'RCTRawText' ? props.text : []));
  const nameOf = (node) => node.props.accessibilityLabel ?? textOf(node).join('');
  const send = (node, type, event) => dispatch(node.handle, `top${type}`, { target: node.tag, ...event });

  return {
    manager,
    /** What Android's view managers declare, for the views whose configuration is not in the script. */
    config: {
      bubblingEventTypes: Object.fromEntries(
        EVENTS.bubbling.map((type) => [`top${type}`, { phasedRegistrationNames: { bubbled: `on${type}` } }]),
      ),
      directEventTypes: Object.fromEntries(
        EVENTS.direct.map((type) => [`top${type}`, { registrationName: `on${type}` }]),
      ),
    },
    /** Every text and label on a surface. */
    words: (surface) => all(surface).flatMap(({ props }) => props.text ?? props.accessibilityLabel ?? []),
    /** Gives each new view a size, as a frame would. */
    layOut() {
      const frame = { x: 0, y: 0, width: 400, height: 800 };
      for (const node of [...surfaces.keys()].flatMap(all).filter(({ tag }) => !measured.has(tag))) {
        measured.add(node.tag);
        if (node.props.onLayout) send(node, 'Layout', { layout: frame });
        if (node.name === 'RNCSafeAreaProvider') {
          send(node, 'InsetsChange', { frame, insets: { top: 24, right: 0, bottom: 24, left: 0 } });
        }
      }
    },
    /** Clicks the last control whose name starts so, as a screen reader would. */
    press(surface, name) {
      const controls = all(surface).filter(({ props }) => props.focusable);
      const control = controls.findLast((node) => nameOf(node).startsWith(name));
      if (!control) throw new Error(`No control is named ${name}. There are: ${controls.map(nameOf).join(' | ')}`);
      send(control, 'Click', {});
    },
  };
}
