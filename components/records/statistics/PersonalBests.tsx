import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import type {CatchRecord} from '../../../models/catchRecord';
import {createThemedStyles, RADIUS, SPACING} from '../../../stylesheets';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {Section} from '../../generic/layout/Section';
import {PhotoImage} from '../catches/photos/PhotoImage';
import {usePhotos} from '../catches/photos/usePhotos';
import type {RowProps} from '../list/recordRows';

const CARD_WIDTH = 148;
const PHOTO_HEIGHT = 96;

interface PersonalBestsProps {
  title: string;
  records: readonly CatchRecord[];
  onSelect(id: string): void;
}

/** A card for the heaviest fish of each species. Null without one. */
export function PersonalBests({
  title,
  records,
  onSelect,
}: PersonalBestsProps): ReactElement | null {
  const styles = useStyles();
  if (records.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={records}
        renderItem={({item}) => (
          <BestCard record={item} onPress={() => onSelect(item.id)} />
        )}
        style={styles.list}
        contentContainerStyle={styles.cards}
      />
    </Section>
  );
}

function BestCard({record, onPress}: RowProps<CatchRecord>): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const weightText = formatter.formatWeight(record.weightKg);
  return (
    <Touchable
      accessibilityLabel={`${record.species}, ${weightText}`}
      onPress={onPress}
      style={styles.card}>
      <PhotoImage
        photo={usePhotos(record.id)?.[0]}
        iconSize={PHOTO_HEIGHT / 2}
        style={styles.photo}
      />
      <View style={styles.text}>
        <AppText variant="reading">{weightText}</AppText>
        <AppText variant="label" numberOfLines={2}>
          {record.species}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatter.formatDate(record.caughtAt)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  list: {marginHorizontal: -SPACING.lg, marginTop: SPACING.xs},
  cards: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  card: {
    flexGrow: 1,
    width: CARD_WIDTH,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  photo: {height: PHOTO_HEIGHT, backgroundColor: colors.separator},
  text: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
}));
