import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '../generic/forms/SegmentedControl';
import {useFixedOrigin} from './useCastingOrigin';

interface OriginChoiceProps {
  isPhonePreferred: boolean;
  onChange(isPhonePreferred: boolean): void;
}

/** Absent when the phone is the only origin. */
export function OriginChoice({
  isPhonePreferred,
  onChange,
}: OriginChoiceProps): ReactElement | null {
  const {t} = useTranslation();
  const fixedOrigin = useFixedOrigin();
  return (
    fixedOrigin && (
      <SegmentedControl
        accessibilityLabel={t('casting.origin')}
        options={[
          {value: false, label: t(`casting.from.${fixedOrigin.kind}`)},
          {value: true, label: t('casting.from.phone')},
        ]}
        value={isPhonePreferred}
        onChange={onChange}
      />
    )
  );
}
