import type {LaunchSite} from '../../models/launchSite';
import type {SqlSession} from './Database';
import {RecordTable, toSearchText, toSortKey} from './RecordTable';

type LaunchSiteRow = LaunchSite & {searchText: string; sortKey: string};

export class LaunchSiteTable extends RecordTable<'launchSites', LaunchSiteRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'launchSites',
      sortColumns: {newest: 'createdAt', name: 'sortKey'},
      toColumns: site => ({
        ...site,
        searchText: toSearchText(site.name),
        sortKey: toSortKey(site.name),
      }),
      fromRow: ({searchText, sortKey, ...site}) => site,
    });
  }
}
