import { type ComponentType, useEffect, useState } from 'react';
import { View } from 'react-native';

export interface ProbeView<Props> {
  Component: ComponentType<Props>;
  /** Returns the current props of the most recently mounted instance. Throws if none is mounted. */
  getProps(): Props;
  isMounted(): boolean;
}

/** Replaces a native view with an empty one whose props a test can read and call. */
export function createProbeView<Props>(name: string): ProbeView<Props> {
  const propsByInstance = new Map<symbol, Props>();

  function Probe(props: Props) {
    const [instance] = useState(() => Symbol(name));
    useEffect(() => void propsByInstance.set(instance, props));
    useEffect(() => () => void propsByInstance.delete(instance), [instance]);
    return <View testID={name} />;
  }

  return {
    Component: Probe,
    getProps() {
      const props = [...propsByInstance.values()].at(-1);
      if (!props) {
        throw new Error(`No ${name} is mounted`);
      }
      return props;
    },
    isMounted: () => propsByInstance.size > 0,
  };
}
