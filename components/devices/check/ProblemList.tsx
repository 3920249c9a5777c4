import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  type Problem,
  type ProblemCode,
  SEVERITIES,
} from '../../../models/boatCheckReport';
import type {Device} from '../../../models/device';
import {createThemedStyles, SPACING} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {Pill} from '../../generic/display/Pill';
import {Section} from '../../generic/layout/Section';
import {PackCapacitySheet} from '../battery/PackCapacitySheet';
import {PackTypeSheet} from '../battery/PackTypeSheet';
import {OutputChannelsSheet} from '../outputs/OutputChannelsSheet';
import {getProblemText} from './getProblemText';
import {VERDICT_STYLES} from './verdicts';

const SHEETS = {
  packType: PackTypeSheet,
  packCapacity: PackCapacitySheet,
  outputs: OutputChannelsSheet,
};

type SheetName = keyof typeof SHEETS;

/** The sheet that asks for the missing input. A manual problem without one needs work on the boat. */
const SHEET_NAMES: Partial<Record<ProblemCode, SheetName>> = {
  packTypeMissing: 'packType',
  packTypeMismatch: 'packType',
  packTypeUnknown: 'packType',
  packCapacityUnknown: 'packCapacity',
  hopperOutputIsMotor: 'outputs',
  lightRelayUnavailable: 'outputs',
};

interface ProblemRowProps {
  problem: Problem;
  onOpenSheet(name: SheetName): void;
}

function ProblemRow({problem, onOpenSheet}: ProblemRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {icon, tone} = VERDICT_STYLES[problem.blocks];
  const {title, message} = getProblemText(t, problem);
  const sheetName = SHEET_NAMES[problem.code];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color={tone} />
      <View style={styles.content}>
        <View accessible style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="detail" color="secondaryText">
            {message}
          </AppText>
        </View>
        {sheetName && (
          <Button
            variant="secondary"
            label={t(`boatCheck.actions.${sheetName}`)}
            onPress={() => onOpenSheet(sheetName)}
          />
        )}
        {!sheetName && problem.correction === 'manual' && (
          <Pill
            tone="secondaryText"
            icon="screwdriver"
            label={t('boatCheck.needsHardware')}
          />
        )}
      </View>
    </View>
  );
}

interface ProblemListProps {
  device: Device;
  problems: Problem[];
}

export function ProblemList({
  device,
  problems,
}: ProblemListProps): ReactElement {
  const {t} = useTranslation();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  return (
    <>
      {SEVERITIES.map(severity => {
        const group = problems.filter(({blocks}) => blocks === severity);
        return (
          group.length > 0 && (
            <Section key={severity} title={t(`boatCheck.groups.${severity}`)}>
              {group.map(problem => (
                <ProblemRow
                  key={`${problem.code}${problem.hopperIndex}`}
                  problem={problem}
                  onOpenSheet={setSheetName}
                />
              ))}
            </Section>
          )
        );
      })}
      {OpenSheet && (
        <OpenSheet device={device} onClose={() => setSheetName(null)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  content: {flex: 1, alignItems: 'flex-start', gap: SPACING.sm},
  text: {alignSelf: 'stretch', gap: 2},
}));
