import type {ReactElement} from 'react';

import {RoundButton} from './RoundButton';

interface EditButtonProps {
  accessibilityLabel: string;
  onPress(): void;
}

/** The pencil beside a page title. */
export function EditButton(props: EditButtonProps): ReactElement {
  return (
    <RoundButton
      icon="pencil-outline"
      variant="plain"
      color="accent"
      {...props}
    />
  );
}
