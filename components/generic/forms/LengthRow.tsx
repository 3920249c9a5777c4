import {type ReactElement, useState} from 'react';

import {fromDepthUnit, parseDecimal} from '../../../models/units';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';
import {useFormatter} from '../hooks/useFormatter';
import {ListRow} from '../layout/ListRow';
import {SingleFieldSheet} from '../overlays/SingleFieldSheet';

interface LengthRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  fieldLabel: string;
  hint: string;
  /** Shown for a value outside `minM` to `maxM`. */
  rangeError: string;
  valueM: number;
  minM: number;
  maxM: number;
  onSave(valueM: number): Promise<unknown>;
}

/** A setting that is a length in the depth unit, with the sheet that edits it. */
export function LengthRow({
  icon,
  title,
  subtitle,
  fieldLabel,
  hint,
  rangeError,
  valueM,
  minM,
  maxM,
  onSave,
}: LengthRowProps): ReactElement {
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const valueText = formatter.formatDepth(valueM, 2);
  const parseLengthM = (text: string): number | null => {
    const lengthM = fromDepthUnit(
      parseDecimal(text) ?? NaN,
      formatter.depthUnit,
    );
    return lengthM >= minM && lengthM <= maxM ? lengthM : null;
  };
  const closeSheet = (): void => setIsEditing(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={subtitle}
        valueText={valueText}
        trailing={
          <>
            <AppText>{valueText}</AppText>
            <Icon name="chevron-right" color="secondaryText" />
          </>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SingleFieldSheet
          title={title}
          label={fieldLabel}
          hint={hint}
          error={rangeError}
          initialText={formatter.formatDepthValue(valueM, 2)}
          parseText={parseLengthM}
          inputMode="decimal"
          onSave={onSave}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
