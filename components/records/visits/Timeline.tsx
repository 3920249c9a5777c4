import {groups} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Visit} from '../../../models/visit';
import {createThemedStyles, SPACING} from '../../../stylesheets';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {joinDetails} from '../../generic/display/joinDetails';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {Section} from '../../generic/layout/Section';
import {useRecord} from '../../queries/useRecord';
import {type TimelineEntry, useTimeline} from './useTimeline';

const NODE_SIZE = 36;
const LINE_WIDTH = 2;

/** A visit's entries on one line for each day. */
export function Timeline({visit}: {visit: Visit}): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const days = groups(useTimeline(visit), entry =>
    formatter.formatDate(entry.time),
  );
  return (
    <View>
      {days.map(([date, entries]) => (
        <Section key={date} title={date}>
          <View>
            <View style={styles.line} />
            {entries.map(entry => (
              <TimelineRow key={entry.id} entry={entry} />
            ))}
          </View>
        </Section>
      ))}
    </View>
  );
}

function TimelineRow({entry}: {entry: TimelineEntry}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {title, rodNumber = null, isHighlighted, onPress} = entry;
  const timeText = useFormatter().formatTime(entry.time);
  const details = joinDetails(
    rodNumber !== null && t('catches.rodNumber', {number: rodNumber}),
    useRecord('spots', entry.spotId ?? null)?.name,
    entry.detail,
  );
  const content = (
    <>
      <View style={[styles.node, isHighlighted && styles.highlightedNode]}>
        <Icon
          name={entry.icon}
          size={20}
          color={isHighlighted ? 'onAccent' : 'accent'}
        />
      </View>
      <View style={styles.text}>
        <AppText variant={onPress ? 'strong' : 'body'}>{title}</AppText>
        {details !== '' && (
          <AppText variant="caption" color="secondaryText">
            {details}
          </AppText>
        )}
      </View>
      <AppText variant="detail" color="secondaryText" style={styles.time}>
        {timeText}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={details}
      aria-valuetext={timeText}
      onPress={onPress}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  line: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: (NODE_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
    backgroundColor: colors.separator,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: NODE_SIZE / 2,
    backgroundColor: colors.surface,
  },
  highlightedNode: {backgroundColor: colors.accent},
  text: {flex: 1},
  time: {fontVariant: ['tabular-nums']},
}));
