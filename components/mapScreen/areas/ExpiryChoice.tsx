import type {TFunction} from 'i18next';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isAreaActive} from '../../../models/mapArea';
import type {Formatter} from '../../../translation/formatter';
import {SegmentedControl} from '../../generic/forms/SegmentedControl';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {PanelText} from '../panels/PanelText';

const MS_PER_HOUR = 3_600_000;
const DURATIONS = [
  {name: 'halfDay', hours: 12},
  {name: 'day', hours: 24},
  {name: 'threeDays', hours: 72},
] as const;

export function getExpiryText(
  t: TFunction,
  formatter: Formatter,
  expiresAt: string,
): string {
  return isAreaActive({expiresAt}, Date.now())
    ? t('areas.expiry.until', {date: formatter.formatDateTime(expiresAt)})
    : t('areas.expiry.expired');
}

interface ExpiryChoiceProps {
  expiresAt: string | null;
  onChange(expiresAt: string | null): void;
}

/** A duration counts from the tap. */
export function ExpiryChoice({
  expiresAt,
  onChange,
}: ExpiryChoiceProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [selectedHours, setSelectedHours] = useState(() =>
    expiresAt === null
      ? null
      : Math.round((Date.parse(expiresAt) - Date.now()) / MS_PER_HOUR),
  );
  const selectHours = (hours: number | null): void => {
    setSelectedHours(hours);
    onChange(
      hours === null
        ? null
        : new Date(Date.now() + hours * MS_PER_HOUR).toISOString(),
    );
  };
  return (
    <>
      <SegmentedControl<number | null>
        accessibilityLabel={t('areas.expiry.title')}
        options={[
          {value: null, label: t('areas.expiry.always')},
          ...DURATIONS.map(({name, hours}) => ({
            value: hours,
            label: t(`areas.expiry.${name}`),
          })),
        ]}
        value={selectedHours}
        onChange={selectHours}
      />
      {expiresAt !== null && (
        <PanelText>{getExpiryText(t, formatter, expiresAt)}</PanelText>
      )}
    </>
  );
}
