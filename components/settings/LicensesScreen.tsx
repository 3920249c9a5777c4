import {type ReactElement, useState} from 'react';
import {FlatList} from 'react-native';

import licenses from '../../assets/licenses.json';
import {AppText} from '../generic/display/AppText';
import {joinDetails} from '../generic/display/joinDetails';
import {ListRow} from '../generic/layout/ListRow';
import {Screen} from '../generic/layout/Screen';
import {Sheet} from '../generic/overlays/Sheet';

type LicenseEntry = (typeof licenses)[number];

export function LicensesScreen(): ReactElement {
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);
  return (
    <Screen scrollable={false}>
      <FlatList
        data={licenses}
        keyExtractor={entry => entry.name}
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            subtitle={joinDetails(item.version, item.license)}
            onPress={() => setOpenEntry(item)}
          />
        )}
      />
      {openEntry && (
        <Sheet
          visible
          title={openEntry.name}
          onClose={() => setOpenEntry(null)}>
          <AppText variant="caption">{openEntry.text}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}
