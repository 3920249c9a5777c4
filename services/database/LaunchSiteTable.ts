import type {LaunchSite} from '../../models/launchSite';
import type {SqlSession} from './Database';
import {RecordTable, toSearchText} from './RecordTable';

type LaunchSiteRow = LaunchSite & {searchText: string};

export class LaunchSiteTable extends RecordTable<'launchSites', LaunchSiteRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'launchSites',
      sortColumns: {newest: 'createdAt', name: 'searchText'},
      toColumns: site => ({...site, searchText: toSearchText(site.name)}),
      fromRow: ({searchText, ...site}) => site,
    });
  }
}
