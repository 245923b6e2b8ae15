import type { ReactNode } from 'react';

import { type ChoiceProps, useRadioProps } from './choice';
import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

/** A card of options, for choices that each need an explanation in `detail`. */
export function RadioList<Value>(props: ChoiceProps<Value>): ReactNode {
  const getRadioProps = useRadioProps(props);
  return (
    <ListCard role="radiogroup" aria-label={props.label}>
      {props.options.map((option) => {
        const mark =
          option.value === props.value ? (
            <Icon name="checkmark-circle" size={24} color="blue" />
          ) : (
            <Icon name="ellipse-outline" size={24} />
          );
        return (
          <Touchable key={option.label} {...getRadioProps(option)}>
            <ListRow title={option.label} subtitle={option.detail} icon={option.icon} trailing={mark} />
          </Touchable>
        );
      })}
    </ListCard>
  );
}
