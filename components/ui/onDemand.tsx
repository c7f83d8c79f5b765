import { type ComponentType, type ReactElement, useEffect, useState } from "react";

export interface StandInProps {
  /** Present once loading has failed, as it does in a browser that has gone offline. */
  retry?(): void;
}

/**
 * A component whose code loads when it is first shown, with a stand-in until then. React's `lazy`
 * would hold the stand-in for 300 ms, and end the app if loading failed.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  StandIn: ComponentType<Props & StandInProps>,
): ComponentType<Props> {
  let known: ComponentType<Props> | undefined;
  return function OnDemand(props: Props): ReactElement {
    const [{ Loaded, failed }, setState] = useState({ Loaded: known, failed: false });
    useEffect(() => {
      if (Loaded || failed) return;
      load().then(
        (component) => setState({ Loaded: (known = component), failed: false }),
        () => setState({ Loaded: undefined, failed: true }),
      );
    }, [Loaded, failed]);
    if (Loaded) return <Loaded {...props} />;
    const retry = (): void => setState({ Loaded: undefined, failed: false });
    return <StandIn {...props} retry={failed ? retry : undefined} />;
  };
}
