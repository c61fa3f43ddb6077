import type { ReactNode } from "react";

import type { ForegroundColor } from "@/theme/palette";
import { textStyles, type TextVariant } from "@/theme/text-styles";

import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Typography } from "./typography";

type IconLineProps = {
  icon: IconName;
  text: string;
  color?: ForegroundColor;
  variant?: TextVariant;
};

export function IconLine({ icon, text, color, variant = "label" }: IconLineProps): ReactNode {
  return (
    <Row gap={variant === "badge" ? "xs" : "sm"}>
      <Icon name={icon} color={color} size={textStyles[variant].lineHeight} />
      <Typography variant={variant} color={color}>
        {text}
      </Typography>
    </Row>
  );
}
