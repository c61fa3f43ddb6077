import { Ionicons } from "@react-native-vector-icons/ionicons";
import type { ComponentProps, ReactNode } from "react";

import { usePalette } from "@/hooks/use-palette";
import type { ForegroundColor } from "@/theme/palette";

export type IconName = ComponentProps<typeof Ionicons>["name"];

type IconProps = { name: IconName; size?: number; color?: ForegroundColor };

export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
