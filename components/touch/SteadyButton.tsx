import { type ReactElement, useState } from "react";
import { View, type ViewProps } from "react-native";

import { controlStyles } from "@/components/ui/Tappable";

import { activatedBy } from "./activation";
import { TouchSurface } from "./TouchSurface";
import type { TouchTarget } from "./tracker";

interface SteadyButtonProps extends ViewProps {
  name: string;
  onPress(): void;
  /** Further rules for touches. They may replace `press`, which leaves `onPress` to the keyboard. */
  touch?: TouchTarget;
  disabled?: boolean;
}

/** A button for the communicator: it forgives drift, bounce and a resting hand. */
export function SteadyButton({
  name,
  onPress,
  touch,
  disabled,
  style,
  ...view
}: SteadyButtonProps): ReactElement {
  const [touched, setTouched] = useState(false);
  return (
    <TouchSurface
      targetAt={() => (disabled ? null : { press: onPress, ...touch })}
      onTouched={setTouched}
      scrollable={touch?.deliberate && !touch.hold}
    >
      <View
        role="button"
        aria-label={name}
        aria-disabled={disabled}
        {...activatedBy(() => disabled || onPress())}
        {...view}
        style={[
          controlStyles.base,
          style,
          touched && controlStyles.pressed,
          disabled && controlStyles.disabled,
        ]}
      />
    </TouchSurface>
  );
}
