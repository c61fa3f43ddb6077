import type { ReactNode } from "react";

import { Icon } from "./icon";
import { Panel } from "./panel";
import { Column, Row } from "./stack";
import { Touchable, type TouchableProps } from "./touchable";
import { Typography } from "./typography";

type CardProps = TouchableProps & {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Sits beside the text, and moves below it when the row is too narrow. */
  trailing?: ReactNode;
  footer?: ReactNode;
  hasChevron?: boolean;
  isHighlighted?: boolean;
};

/** A list row on a panel. With `onPress`, the whole row is one control. */
export function Card({
  title,
  subtitle,
  leading,
  trailing,
  footer,
  hasChevron,
  isHighlighted,
  children,
  ...touchableProps
}: CardProps): ReactNode {
  const panel = (
    <Panel isHighlighted={isHighlighted}>
      <Row>
        {leading}
        <Column fills>
          <Row gap="sm" wraps>
            <Column fills>
              <Typography variant="label">{title}</Typography>
              {subtitle ? (
                <Typography variant="caption" color="muted">
                  {subtitle}
                </Typography>
              ) : null}
              {children}
            </Column>
            {trailing}
          </Row>
        </Column>
        {hasChevron && <Icon name="chevron-forward" size={18} />}
      </Row>
      {footer}
    </Panel>
  );
  return touchableProps.onPress ? <Touchable {...touchableProps}>{panel}</Touchable> : panel;
}
