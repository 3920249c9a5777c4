import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton} from '../buttons/RoundButton';
import {ValueRow} from '../display/ValueRow';
import {useServices} from '../hooks/useServices';
import {useToast} from '../overlays/useToast';

interface CopyableRowProps {
  label: string;
  value: string;
  copyLabel: string;
}

/** A value with a button that copies it to the clipboard. */
export function CopyableRow({
  label,
  value,
  copyLabel,
}: CopyableRowProps): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = useServices().adapters;
  const showToast = useToast();
  return (
    <ValueRow label={label} value={value}>
      <RoundButton
        icon="content-copy"
        variant="plain"
        color="accent"
        accessibilityLabel={copyLabel}
        onPress={() => {
          clipboard.setText(value);
          showToast(t('common.copied'));
        }}
      />
    </ValueRow>
  );
}
