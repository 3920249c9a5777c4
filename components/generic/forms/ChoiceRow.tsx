import type {ReactElement} from 'react';

import {Icon, type IconName} from '../display/Icon';
import {ListRow} from '../layout/ListRow';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  selected: boolean;
  onPress(): void;
  disabled?: boolean;
}

/** One option of a single choice. */
export function ChoiceRow({
  selected,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      accessibilityRole="radio"
      checked={selected}
      trailing={
        <Icon
          name={selected ? 'radiobox-marked' : 'radiobox-blank'}
          color={selected ? 'accent' : 'secondaryText'}
        />
      }
    />
  );
}
